import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { FormBodyApi } from './FormBodyContext';

/** A bottom sheet avoids the keyboard only while one of its own inputs has focus. */
export const renderSheetInput: FormBodyApi['renderInput'] = (props) => (
  <BottomSheetTextInput {...props} />
);
