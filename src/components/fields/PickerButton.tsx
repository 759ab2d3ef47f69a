import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import TouchTarget from '../ui/TouchTarget';

interface Props {
  label: string;
  /** The formatted value, for screen readers. */
  text: string;
  onOpen: () => void;
}

/** The transparent button over a PickerFrame that opens a native picker. */
export default function PickerButton({ label, text, onOpen }: Props): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      aria-valuetext={text}
      onPress={() => {
        Keyboard.dismiss();
        onOpen();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
