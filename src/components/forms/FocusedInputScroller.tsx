import { useEffect, type ReactNode } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useRequiredContext } from '../useRequiredContext';
import { FormBodyContext } from './FormBodyContext';

/**
 * Scrolls the focused input into view once the keyboard is shown. A bottom sheet does not do this,
 * and neither does an iOS scroll view when the input is multiline.
 */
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
