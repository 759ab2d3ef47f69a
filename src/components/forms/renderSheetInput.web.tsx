import type { FormBodyApi } from './FormBodyContext';

/** Keeps Paper's input: BottomSheetTextInput calls a method that react-native-web lacks. */
export const renderSheetInput: FormBodyApi['renderInput'] = undefined;
