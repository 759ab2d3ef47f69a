import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDateTime } from '../../rules/dateFormat';
import { MESSAGE_DIRECTION_LABELS } from '../../rules/labels';
import type { Message } from '../../rules/records';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import IconButton from '../ui/IconButton';
import SurfaceCard from '../ui/SurfaceCard';
import ToneBadge from '../ui/ToneBadge';
import Typography from '../ui/Typography';

interface Props {
  message: Message;
  isEditable: boolean;
  onDelete: () => void;
}

export default function MessageCard({ message, isEditable, onDelete }: Props): ReactNode {
  const { direction, at, body } = message;
  const time = formatDateTime(at, useLocale());
  return (
    <SurfaceCard contentStyle={styles.card}>
      <View style={styles.header}>
        <View style={[layout.wrapRow, layout.fill]}>
          <ToneBadge tone={direction === 'sent' ? 'primary' : 'info'}>
            {MESSAGE_DIRECTION_LABELS[direction]}
          </ToneBadge>
          <Typography variant="caption" color="muted" style={layout.shrink}>
            {time}
          </Typography>
        </View>
        {isEditable && (
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={`Delete message ${direction} ${time}`}
            onPress={onDelete}
          />
        )}
      </View>
      <Typography selectable>{body}</Typography>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.md,
  },
});
