import { useEffect, type ReactNode } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useRequiredContext } from '../useRequiredContext';
import { FormBodyContext } from './FormBodyContext';

/** A bottom sheet shrinks for the keyboard, but does not scroll the focused input back into view. */
export default function FocusedInputScroller(): ReactNode {
  const { scrollToField } = useRequiredContext(FormBodyContext, 'FormBodyContext');
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input) scrollToField(input);
    });
    return () => subscription.remove();
  }, [scrollToField]);
  return null;
}
