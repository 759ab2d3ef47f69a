import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatOfferPrice,
  OFFER_PERIOD_LABELS,
  TRIAL_LABEL,
  type Offer,
} from '../../rules/premium/offer';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import ToneBadge from '../ui/ToneBadge';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';

interface Props {
  offer: Offer;
  isSelected: boolean;
  onSelect: () => void;
}

export default function OfferCard({ offer, isSelected, onSelect }: Props): ReactNode {
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <GlyphIcon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isSelected ? 'primary' : 'fieldBorder'}
      />
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.spreadRow}>
          <Typography variant="label">{OFFER_PERIOD_LABELS[offer.period]}</Typography>
          {offer.trialEligible && <ToneBadge tone="primary">{TRIAL_LABEL}</ToneBadge>}
        </View>
        <Typography variant="title">{formatOfferPrice(offer)}</Typography>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
});
