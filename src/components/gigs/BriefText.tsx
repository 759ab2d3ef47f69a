import { useFlashListContext, useLayoutState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getBriefExcerpt } from '../../rules/gigs/briefExcerpt';
import DisclosureButton from '../ui/DisclosureButton';
import Typography from '../ui/Typography';

/** Rendered in a list header. `useLayoutState` makes the list measure the header's new height. */
export default function BriefText({ brief }: { brief: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  const listContext = useFlashListContext();
  const excerpt = getBriefExcerpt(brief);

  function changeExpansion(shouldExpand: boolean): void {
    setIsExpanded(shouldExpand);
    // The scroll offset at the end of a long brief would otherwise point far into the rows.
    if (!shouldExpand) listContext?.getRef()?.scrollToTop({ animated: false });
  }

  if (excerpt === undefined) return <Typography selectable>{brief}</Typography>;
  return (
    <View>
      <Typography selectable>{isExpanded ? brief : excerpt}</Typography>
      <DisclosureButton
        label={isExpanded ? 'Show less' : 'Show full brief'}
        isExpanded={isExpanded}
        onChange={changeExpansion}
      />
    </View>
  );
}
