import { type RefObject, useRef, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const MARGIN = 12;

interface FieldScroller {
  anchors: Map<string, View>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  scrollTo: (field: string) => void;
}

export function useScrollToField(): FieldScroller {
  const [anchors] = useState(() => new Map<string, View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollTo = (field: string): void => {
    Keyboard.dismiss();
    if (!contentRef.current) return;
    anchors.get(field)?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y: y - MARGIN }));
  };
  return { anchors, scrollRef, contentRef, scrollTo };
}
