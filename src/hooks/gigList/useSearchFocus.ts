import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { scheduleBlur } from './scheduleBlur';

/** The height of the header, the search box, the chips, the result count and one card. */
const MIN_REGULAR_HEIGHT = 420;

interface SearchFocus {
  isFocused: boolean;
  /** The keyboard leaves too little height for results below the header and the chips. */
  isCompact: boolean;
  handleFocus: () => void;
  handleBlur: () => void;
  /** Measures the view that the keyboard shrinks. */
  handleLayout: (event: LayoutChangeEvent) => void;
  dismissKeyboard: () => void;
}

/** Tracks the focus of the search box and the height that is available above the keyboard. */
export function useSearchFocus(): SearchFocus {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const hasInputFocusRef = useRef(false);

  return {
    isFocused,
    isCompact: isFocused && availableHeight < MIN_REGULAR_HEIGHT * fontScale,
    handleFocus: () => {
      hasInputFocusRef.current = true;
      setIsFocused(true);
    },
    handleBlur: () => {
      hasInputFocusRef.current = false;
      scheduleBlur(() => setIsFocused(hasInputFocusRef.current));
    },
    handleLayout: (event) => setAvailableHeight(event.nativeEvent.layout.height),
    dismissKeyboard: () => {
      Keyboard.dismiss();
      setIsFocused(false);
    },
  };
}
