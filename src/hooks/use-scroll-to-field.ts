import { type RefObject, useRef, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

const MARGIN = 12;

interface FieldScroller {
  anchors: Map<string, View>;
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view that holds all that scrolls. */
  contentRef: RefObject<View | null>;
  /** Shows the topmost of these fields. */
  scrollTo: (...fields: string[]) => void;
}

export function useScrollToField(): FieldScroller {
  const [anchors] = useState(() => new Map<string, View>());
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const scrollTo = (...fields: string[]): void => {
    Keyboard.dismiss();
    // Anchors register in the order of the screen.
    const [, first] = [...anchors].find(([name]) => fields.includes(name)) ?? [];
    // A jump, since the errors that appear meanwhile would cut an animated scroll short.
    const jump = (_x: number, y: number): void => scrollRef.current?.scrollTo({ y: y - MARGIN, animated: false });
    requestAnimationFrame(() => contentRef.current && first?.measureLayout(contentRef.current, jump));
  };
  return { anchors, scrollRef, contentRef, scrollTo };
}
