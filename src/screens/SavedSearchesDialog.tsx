import type { ReactNode } from 'react';
import ModalDialog from '../components/dialogs/ModalDialog';
import type { GigCriteria } from '../components/gigList/gigListTypes';
import SavedSearchRow from '../components/gigList/SavedSearchRow';
import SaveSearchForm from '../components/gigList/SaveSearchForm';
import Typography from '../components/ui/Typography';
import { useSavedSearches } from '../hooks/gigList/useSavedSearches';

interface Props {
  /** The current criteria of the gig list. */
  criteria: GigCriteria;
  isQueryValid: boolean;
  onOpen: (criteria: GigCriteria) => void;
  onDismiss: () => void;
}

export default function SavedSearchesDialog({
  criteria,
  isQueryValid,
  onOpen,
  onDismiss,
}: Props): ReactNode {
  const { savedSearches, formatCriteria, addSearch, deleteSearch } = useSavedSearches();
  return (
    <ModalDialog title="Saved searches" onDismiss={onDismiss}>
      {savedSearches.length === 0 && (
        <Typography color="muted">
          Save a search with its filters and order, and it is one tap away next time.
        </Typography>
      )}
      {savedSearches.map((search) => (
        <SavedSearchRow
          key={search.id}
          name={search.name}
          description={formatCriteria(search)}
          onOpen={() => {
            onDismiss();
            onOpen(search);
          }}
          onDelete={() => {
            // The focus trap of the dialog would make Undo in the toast unreachable.
            onDismiss();
            void deleteSearch(search.id);
          }}
        />
      ))}
      {isQueryValid ? (
        <SaveSearchForm
          description={formatCriteria(criteria)}
          onSave={(name) => addSearch({ ...criteria, name })}
          onSaved={onDismiss}
        />
      ) : (
        <Typography color="muted">Shorten your search to save it.</Typography>
      )}
    </ModalDialog>
  );
}
