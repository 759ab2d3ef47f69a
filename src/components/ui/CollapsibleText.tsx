import { useFlashListContext, useLayoutState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getExcerpt } from '../../rules/excerpt';
import type { TextVariant } from '../../theme/tokens';
import DisclosureButton from './DisclosureButton';
import Typography from './Typography';

interface Props {
  text: string;
  expandLabel: string;
  variant?: TextVariant;
}

/** Collapses long text to an excerpt. In a list header, `useLayoutState` triggers a new layout. */
export default function CollapsibleText({ text, expandLabel, variant }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  const listContext = useFlashListContext();
  const excerpt = getExcerpt(text);

  function changeExpansion(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    // The scroll offset at the end of a long text would otherwise point far into the rows.
    if (!shouldExpand) listContext?.getRef()?.scrollToTop({ animated: false });
  }

  return (
    <View>
      <Typography selectable variant={variant}>
        {isExpanded ? text : (excerpt ?? text)}
      </Typography>
      {excerpt !== undefined && (
        <DisclosureButton
          label={isExpanded ? 'Show less' : expandLabel}
          isExpanded={isExpanded}
          onChange={changeExpansion}
        />
      )}
    </View>
  );
}
