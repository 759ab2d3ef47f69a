import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../rules/moneyFormat';
import { createPricePlot } from '../../rules/pitches/pricePlot';
import { formatPriceSummary, getPriceStatistics } from '../../rules/pitches/priceStatistics';
import type { Gig, Pitch } from '../../rules/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import PriceAxis from './PriceAxis';

interface Props {
  gig: Gig;
  /** Must not be empty. */
  pitches: readonly Pitch[];
}

function PriceStrip({ gig, pitches }: Props): ReactNode {
  const locale = useLocale();
  const prices = pitches.map(({ price }) => price);
  const { low, median, high } = getPriceStatistics(prices, gig.currency);
  const statistics = [
    { label: 'Low', amount: low },
    { label: 'Median', amount: median },
    { label: 'High', amount: high },
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={formatPriceSummary(prices, gig, locale)}
      style={styles.strip}
    >
      <SurfaceCard contentStyle={styles.card}>
        <PriceAxis plot={createPricePlot(prices, gig)} />
        <View style={layout.spreadRow}>
          {statistics.map(({ label, amount }) => (
            <Typography key={label} variant="caption" color="muted" style={layout.shrink}>
              {label}{' '}
              <Typography variant="captionBold">
                {formatMoney(amount, { locale, currency: gig.currency })}
              </Typography>
            </Typography>
          ))}
        </View>
      </SurfaceCard>
    </View>
  );
}

export default memo(PriceStrip);

const styles = StyleSheet.create({
  strip: { marginBottom: spacing.md },
  card: { paddingVertical: spacing.md },
});
