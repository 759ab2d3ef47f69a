import { createContext } from 'react';
import type { View } from 'react-native';
import type { TextInputProps } from 'react-native-paper';

export interface FormBodyApi {
  scrollToField: (field: Pick<View, 'measureLayout'>) => void;
  renderInput: TextInputProps['render'];
}

/** Null for a field outside a FormBody, such as one in a dialog. */
export const FormBodyContext = createContext<FormBodyApi | null>(null);
