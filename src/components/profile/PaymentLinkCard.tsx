import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PAYMENT_LINK_KIND_LABELS } from '../../rules/labels';
import type { PaymentLinkFields } from '../../rules/records';
import { layout } from '../../theme/layout';
import ActionButton from '../ui/ActionButton';
import IconButton from '../ui/IconButton';
import SurfaceCard from '../ui/SurfaceCard';
import ToneBadge from '../ui/ToneBadge';
import Typography from '../ui/Typography';
import { cardStyles } from './cardStyles';

interface Props {
  link: PaymentLinkFields;
  onCopy: () => void;
  onShare: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export default function PaymentLinkCard({
  link: { label, url, kind },
  onCopy,
  onShare,
  onEdit,
  onDelete,
}: Props): ReactNode {
  return (
    <SurfaceCard contentStyle={cardStyles.content}>
      <View style={layout.tightStack}>
        <View style={layout.spreadRow}>
          <Typography variant="heading" style={layout.shrink}>
            {label}
          </Typography>
          <ToneBadge>{PAYMENT_LINK_KIND_LABELS[kind]}</ToneBadge>
        </View>
        <Typography color="muted" numberOfLines={2}>
          {url}
        </Typography>
      </View>
      <View style={[layout.spreadRow, cardStyles.actions]}>
        <View style={[layout.wrapRow, layout.shrink]}>
          <ActionButton
            isCompact
            variant="tonal"
            label="Copy"
            accessibilityLabel={`Copy ${label}`}
            onPress={onCopy}
          />
          <ActionButton
            isCompact
            variant="text"
            label="Share"
            accessibilityLabel={`Share ${label}`}
            onPress={onShare}
          />
        </View>
        <View style={layout.row}>
          <IconButton
            icon="pencil-outline"
            color="muted"
            label={`Edit ${label}`}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={`Delete ${label}`}
            onPress={onDelete}
          />
        </View>
      </View>
    </SurfaceCard>
  );
}
