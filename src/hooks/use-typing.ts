import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** True from a keystroke until a short pause, so that "12" on the way to "125" draws no advice. */
export function useTyping(): [typing: boolean, onKeystroke: () => void] {
  const [keystrokes, setKeystrokes] = useState(0);
  useEffect(() => {
    if (keystrokes === 0) return;
    const timer = setTimeout(() => setKeystrokes(0), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [keystrokes]);
  return [keystrokes > 0, () => setKeystrokes((count) => count + 1)];
}
