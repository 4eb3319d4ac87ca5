import { type RefObject, useLayoutEffect, useRef } from 'react';

/** For work that outlasts a render: a photo being stored, or a callback that a library keeps. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
