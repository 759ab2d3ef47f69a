import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Typography from '../ui/Typography';

export default function PremiumBenefits(): ReactNode {
  return (
    <View style={layout.tightStack}>
      <Typography role="heading" aria-level={2} variant="display" color="primary">
        Unlimited active gigs
      </Typography>
      <Typography color="muted">
        Run as many gigs at once as you like. Drafts, pitches and agreements stay free, and neither
        plan takes a fee from your work.
      </Typography>
    </View>
  );
}
