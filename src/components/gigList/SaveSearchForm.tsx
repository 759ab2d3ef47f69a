import { useState, type ReactNode } from 'react';
import TextField from '../fields/TextField';
import ActionButton from '../ui/ActionButton';

interface Props {
  /** Describes the criteria that will be saved. */
  description: string;
  /** Resolves to a user-facing error, or to undefined when the search is saved. */
  onSave: (name: string) => Promise<string | undefined>;
  onSaved: () => void;
}

/** Owns the typed name, as the content of a ModalDialog must. */
export default function SaveSearchForm({ description, onSave, onSaved }: Props): ReactNode {
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function changeName(text: string): void {
    if (isSaving) return;
    setName(text);
    setError(undefined);
  }

  async function submitName(): Promise<void> {
    if (isSaving) return;
    setIsSaving(true);
    const saveError = await onSave(name.trim());
    if (saveError === undefined) return onSaved();
    setError(saveError);
    setIsSaving(false);
  }

  return (
    <>
      <TextField
        label="Name this search"
        hint={description}
        value={name}
        error={error}
        onChange={changeName}
        onSubmitEditing={submitName}
      />
      <ActionButton
        icon="bookmark-plus-outline"
        label="Save search"
        isBusy={isSaving}
        onPress={submitName}
      />
    </>
  );
}
