import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Typography from './Typography';

interface Props {
  title: string;
  action?: ReactNode;
}

export default function SectionHeading({ title, action }: Props): ReactNode {
  return (
    <View style={layout.spreadRow}>
      <Typography role="heading" aria-level={2} variant="heading" style={layout.shrink}>
        {title}
      </Typography>
      {action}
    </View>
  );
}
