import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import ButtonRow from '../layout/ButtonRow';
import ActionButton from '../ui/ActionButton';

interface Props {
  isPurchasing: boolean;
  isRestoring: boolean;
  onRestore: () => void;
  onContinueFree: () => void;
  onOpenPrivacyTerms: () => void;
}

export default function PremiumActions({
  isPurchasing,
  isRestoring,
  onRestore,
  onContinueFree,
  onOpenPrivacyTerms,
}: Props): ReactNode {
  return (
    <View style={layout.tightStack}>
      <ButtonRow>
        <ActionButton
          isCompact
          variant="tonal"
          label="Restore Purchases"
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={onRestore}
          style={layout.grow}
        />
        <ActionButton
          isCompact
          variant="tonal"
          label="Continue free"
          onPress={onContinueFree}
          style={layout.grow}
        />
      </ButtonRow>
      <ActionButton
        isCompact
        variant="text"
        label="Privacy and terms"
        onPress={onOpenPrivacyTerms}
      />
    </View>
  );
}
