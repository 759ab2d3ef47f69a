import type { ReactNode } from 'react';
import type { SavedSearch } from '../../rules/records';
import ChipButton from '../ui/ChipButton';
import Typography from '../ui/Typography';
import ChipRow from './ChipRow';

const MAX_TAG_COUNT = 8;

interface Props {
  savedSearches: readonly SavedSearch[];
  /** The most used first. */
  tags: readonly string[];
  onOpenSearch: (search: SavedSearch) => void;
  onSelectTag: (tag: string) => void;
}

export default function SearchSuggestions({
  savedSearches,
  tags,
  onOpenSearch,
  onSelectTag,
}: Props): ReactNode {
  return (
    <>
      {savedSearches.length > 0 && (
        <ChipRow label="Your saved searches">
          <Typography variant="captionBold" color="muted">
            Saved
          </Typography>
          {savedSearches.map((search) => (
            <ChipButton
              key={search.id}
              variant="tonal"
              icon="bookmark-outline"
              label={search.name}
              accessibilityLabel={`Open search ${search.name}`}
              onPress={() => onOpenSearch(search)}
            />
          ))}
        </ChipRow>
      )}
      {tags.length > 0 && (
        <ChipRow label="Most-used tags">
          <Typography variant="captionBold" color="muted">
            Top tags
          </Typography>
          {tags.slice(0, MAX_TAG_COUNT).map((tag) => (
            <ChipButton
              key={tag}
              variant="tonal"
              label={tag}
              accessibilityLabel={`Search tag ${tag}`}
              onPress={() => onSelectTag(tag)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
