import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlanStatus } from '../../rules/premium/planStatus';
import { layout } from '../../theme/layout';
import SwitchField from '../fields/SwitchField';
import ActionButton from '../ui/ActionButton';
import MenuRow from '../ui/MenuRow';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import { cardStyles } from './cardStyles';

interface Props {
  status: PlanStatus;
  isRestoring: boolean;
  areRemindersEnabled: boolean;
  onOpenPremium: () => void;
  onRestore: () => void;
  onManage: () => void;
  onRemindersChange: (isEnabled: boolean) => void;
}

export default function PlanCard({
  status,
  isRestoring,
  areRemindersEnabled,
  onOpenPremium,
  onRestore,
  onManage,
  onRemindersChange,
}: Props): ReactNode {
  const isSubscribed = status.state === 'premium';
  return (
    <SurfaceCard contentStyle={cardStyles.content}>
      <View style={layout.tightStack}>
        <Typography variant="heading" color={isSubscribed ? 'primary' : 'text'}>
          {isSubscribed ? 'Premium' : 'Free plan'}
        </Typography>
        <Typography color="muted">{status.description}</Typography>
      </View>
      <ActionButton
        variant="tonal"
        label={isSubscribed ? 'View Premium' : 'Get Premium'}
        onPress={onOpenPremium}
      />
      <View style={cardStyles.actions}>
        <MenuRow
          icon="restore"
          label="Restore Purchases"
          isBusy={isRestoring}
          onPress={onRestore}
        />
        <MenuRow icon="open-in-new" label="Manage subscription" onPress={onManage} />
      </View>
      <View style={cardStyles.actions}>
        <SwitchField
          label="Premium reminders"
          hint="At most one a week, on the free plan"
          value={areRemindersEnabled}
          onChange={onRemindersChange}
        />
      </View>
    </SurfaceCard>
  );
}
