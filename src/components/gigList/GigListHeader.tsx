import { memo, type ReactNode } from 'react';
import ScreenHeader from '../layout/ScreenHeader';
import IconButton from '../ui/IconButton';

export type GigListDialog = 'savedSearches' | 'filters';

interface Props {
  onOpenDialog: (dialog: GigListDialog) => void;
}

export default memo(function GigListHeader({ onOpenDialog }: Props): ReactNode {
  return (
    <ScreenHeader
      title="Gigs"
      actions={
        <>
          <IconButton
            icon="bookmark-outline"
            label="Saved searches"
            onPress={() => onOpenDialog('savedSearches')}
          />
          <IconButton icon="tune-variant" label="Filters" onPress={() => onOpenDialog('filters')} />
        </>
      }
    />
  );
});
