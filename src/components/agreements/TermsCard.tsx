import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../rules/dateFormat';
import { getLocalDate } from '../../rules/dates';
import { formatMoney } from '../../rules/moneyFormat';
import type { Agreement } from '../../rules/records';
import { formatPaymentTerms } from '../../rules/shareText';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import CollapsibleText from '../ui/CollapsibleText';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';

function listTerms(agreement: Agreement, locale: string): { label: string; text: string }[] {
  const { amount, currency, deadline, paymentMethodNote, confirmedAt, completedAt } = agreement;
  const terms = [
    { label: 'Agreed amount', text: formatMoney(amount, { locale, currency }) },
    { label: 'Deadline', text: formatDate(deadline, locale) },
    { label: 'Payment conditions', text: formatPaymentTerms(agreement, locale) },
    { label: 'Payment method', text: paymentMethodNote },
    { label: 'Confirmed on', text: formatDate(getLocalDate(confirmedAt), locale) },
  ];
  if (completedAt === null) return terms;
  return [...terms, { label: 'Completed on', text: formatDate(getLocalDate(completedAt), locale) }];
}

export default function TermsCard({ agreement }: { agreement: Agreement }): ReactNode {
  const locale = useLocale();
  return (
    <SurfaceCard>
      <View style={layout.tightStack}>
        <Typography color="muted">Scope</Typography>
        <CollapsibleText variant="bodyLarge" text={agreement.scope} expandLabel="Show full scope" />
      </View>
      {listTerms(agreement, locale).map(({ label, text }) => (
        <View key={label} accessible style={[layout.spreadRow, styles.term]}>
          <Typography color="muted" style={layout.shrink}>
            {label}
          </Typography>
          <Typography variant="label" style={layout.shrink}>
            {text}
          </Typography>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  term: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
