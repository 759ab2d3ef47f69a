import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getBriefExcerpt } from '../../rules/gigs/briefExcerpt';
import DisclosureButton from '../ui/DisclosureButton';
import Typography from '../ui/Typography';

export default function BriefText({ brief }: { brief: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = getBriefExcerpt(brief);
  if (excerpt === undefined) return <Typography selectable>{brief}</Typography>;
  return (
    <View>
      <Typography selectable>{isExpanded ? brief : excerpt}</Typography>
      <DisclosureButton
        label={isExpanded ? 'Show less' : 'Show full brief'}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
    </View>
  );
}
