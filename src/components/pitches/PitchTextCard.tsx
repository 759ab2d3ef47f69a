import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';

interface Props {
  title: string;
  text: string;
  action?: ReactNode;
}

/** One optional text field of a pitch. Renders nothing when `text` is empty. */
export default function PitchTextCard({ title, text, action }: Props): ReactNode {
  if (text === '') return null;
  return (
    <SurfaceCard contentStyle={layout.row}>
      <View style={[layout.fill, layout.tightStack]}>
        <Typography role="heading" aria-level={3} variant="captionBold" color="muted">
          {title}
        </Typography>
        <Typography selectable variant="bodyLarge">
          {text}
        </Typography>
      </View>
      {action}
    </SurfaceCard>
  );
}
