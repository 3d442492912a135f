import {useEffect, useRef} from 'react';

// Android shows no keyboard for an input that is focused before its modal is.
const FOCUS_DELAY_MS = 120;

/** Returns a ref for the TextInput that takes the focus when its sheet opens. */
export function useSheetFocus() {
  const inputRef = useRef(null);
  useEffect(() => {
    const timerId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
  return inputRef;
}
