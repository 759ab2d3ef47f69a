import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  describeOfferTerms,
  STORE_UNAVAILABLE_MESSAGE,
  type Offer,
} from '../../rules/premium/offer';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import NoticeBanner from '../feedback/NoticeBanner';
import Typography from '../ui/Typography';
import OfferCard from './OfferCard';

interface Props {
  /** Undefined while loading. */
  offers: readonly Offer[] | undefined;
  /** Undefined when there is no offer. */
  selectedOffer: Offer | undefined;
  onSelect: (productId: string) => void;
}

export default function OfferList({ offers, selectedOffer, onSelect }: Props): ReactNode {
  if (!offers) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Typography color="muted">Loading prices…</Typography>
      </View>
    );
  }
  if (!selectedOffer) {
    return (
      <NoticeBanner
        tone="error"
        icon="cloud-off-outline"
        title={STORE_UNAVAILABLE_MESSAGE}
        message="Your plan hasn’t changed, and everything else works without the store."
      />
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label="Billing period" style={layout.stack}>
        {offers.map((offer) => (
          <OfferCard
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            onSelect={() => onSelect(offer.productId)}
          />
        ))}
      </View>
      <Typography variant="caption" color="muted">
        {describeOfferTerms(selectedOffer)}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl },
});
