import { useState } from 'react';
import { useShowToast } from '../../components/feedback/ToastContext';
import type { FormFields, FormStatus } from '../../components/forms/formTypes';
import { useLatestCallback } from '../../components/useLatestCallback';
import { useServices } from '../../context/WorkspaceContext';
import type { PitchFormValues } from '../../rules/forms/pitchForm';
import {
  createPitchPaste,
  isPasteEdit,
  mergeClipboardText,
  type PitchPaste,
} from '../../rules/forms/pitchPaste';
import type { MoneyFormat } from '../../rules/money';
import { validateInputLength } from '../../rules/validation';

const EMPTY_CLIPBOARD_MESSAGE = 'Nothing to paste. Copy the pitch first, and allow pasting.';

interface PitchPasting {
  /** Undefined while the message is empty. */
  paste: PitchPaste | undefined;
  pasteFromClipboard: () => Promise<void>;
  changeMessage: (message: string) => void;
}

/** Fills the pitch form from the clipboard, or from text pasted into the message field. */
export function usePitchPaste(
  { values, setValues, isSubmitting }: FormFields<PitchFormValues> & FormStatus,
  format: MoneyFormat,
): PitchPasting {
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const [paste, setPaste] = useState<PitchPaste>();
  if (paste && values.message === '') setPaste(undefined);

  function fillFromMessage(message: string): void {
    if (isSubmitting) return;
    const nextPaste = createPitchPaste(message, values, format);
    setValues({ ...nextPaste.patch, message, pastedValues: nextPaste.patch });
    setPaste(nextPaste);
  }

  // The user can type while the clipboard permission prompt is open.
  const pasteText = useLatestCallback((text: string) => {
    const message = mergeClipboardText(text, values);
    const error = text.trim() === '' ? EMPTY_CLIPBOARD_MESSAGE : validateInputLength(message);
    if (error) showToast({ message: error, isError: true });
    else fillFromMessage(message);
  });

  async function pasteFromClipboard(): Promise<void> {
    // A denied permission rejects in browsers and resolves to '' on iOS.
    pasteText(await clipboard.readText().catch(() => ''));
  }

  function changeMessage(message: string): void {
    if (isPasteEdit(values.message, message)) fillFromMessage(message);
    else setValues({ message });
  }

  return { paste, pasteFromClipboard, changeMessage };
}
