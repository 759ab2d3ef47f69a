import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatShortDate } from '../../rules/dateFormat';
import { getLocalDate } from '../../rules/dates';
import { formatMoney } from '../../rules/moneyFormat';
import type { CurrencyCode, Milestone, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import IconButton from '../ui/IconButton';
import ToneBadge from '../ui/ToneBadge';
import Typography from '../ui/Typography';
import { useIsLargeText } from '../useIsLargeText';
import DeadlineBadge from './DeadlineBadge';

interface Props {
  milestone: Milestone;
  currency: CurrencyCode;
  now: Timestamp;
  isEditable: boolean;
  onToggleDone: () => void;
  onOpenMenu: () => void;
}

export default function MilestoneRow({
  milestone: { title, amount, dueDate, done, doneAt },
  currency,
  now,
  isEditable,
  onToggleDone,
  onOpenMenu,
}: Props): ReactNode {
  const locale = useLocale();
  const isLargeText = useIsLargeText();

  function renderDateBadge(): ReactNode {
    const format = { locale, now };
    if (doneAt !== null) {
      return (
        <ToneBadge tone="primary">Done {formatShortDate(getLocalDate(doneAt), format)}</ToneBadge>
      );
    }
    if (isEditable) return <DeadlineBadge dueDate={dueDate} now={now} />;
    return <ToneBadge>Was due {formatShortDate(dueDate, format)}</ToneBadge>;
  }

  const menuButton = isEditable && (
    <IconButton
      icon="dots-vertical"
      color="muted"
      label={`Actions for ${title}`}
      onPress={onOpenMenu}
    />
  );

  return (
    <View style={styles.row}>
      <View>
        <IconButton
          role="checkbox"
          aria-checked={done}
          label={`Done: ${title}`}
          icon={done ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isEditable ? 'primary' : 'fieldBorder'}
          disabled={!isEditable}
          onPress={onToggleDone}
        />
        {isLargeText && menuButton}
      </View>
      <View style={styles.details}>
        <Typography variant="label">{title}</Typography>
        <View style={layout.wrapRow}>
          <Typography color="muted" style={layout.shrink}>
            {formatMoney(amount, { locale, currency })}
          </Typography>
          {renderDateBadge()}
        </View>
      </View>
      {!isLargeText && menuButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
});
