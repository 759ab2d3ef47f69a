import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { canDecidePitch, canFollowUpPitch, canReopenPitch } from '../../rules/pitches/pitchState';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import ActionButton from '../ui/ActionButton';
import type { PitchControlProps } from './pitchActions';
import ShortlistButton from './ShortlistButton';

export default function PitchRowButtons({ pitch, gig, actions }: PitchControlProps): ReactNode {
  const { applicantName, status, direction } = pitch;
  const canDecide = canDecidePitch(pitch, gig);
  return (
    <View style={styles.row}>
      {canDecide && <ShortlistButton pitch={pitch} onToggle={actions.toggleShortlist} />}
      <View style={[layout.fill, styles.group]}>
        {canFollowUpPitch(pitch, gig) && (
          <ActionButton
            isCompact
            variant="text"
            label="Follow up"
            accessibilityLabel={`Follow up as ${applicantName}`}
            onPress={() => actions.shareFollowUp(pitch, gig)}
          />
        )}
        {canDecide && (
          <View style={styles.group}>
            <ActionButton
              isCompact
              variant="mutedText"
              label="Decline"
              accessibilityLabel={`Decline ${applicantName}`}
              onPress={() => actions.declinePitch(pitch)}
            />
            <ActionButton
              isCompact
              variant="tonal"
              label="Accept"
              accessibilityLabel={`Accept ${applicantName}`}
              onPress={() => actions.acceptPitch(pitch)}
            />
          </View>
        )}
        {status === 'declined' && direction === 'incoming' && (
          <ActionButton
            isCompact
            variant="text"
            label="Reply"
            accessibilityLabel={`Reply to ${applicantName}`}
            onPress={() => actions.shareDecline(pitch, gig)}
          />
        )}
        {canReopenPitch(pitch, gig) && (
          <ActionButton
            isCompact
            variant="text"
            label="Reopen"
            accessibilityLabel={`Reopen ${applicantName}`}
            onPress={() => actions.reopenPitch(pitch)}
          />
        )}
        {status === 'accepted' && (
          <ActionButton
            isCompact
            variant="tonal"
            label="View agreement"
            accessibilityLabel={`View agreement for ${applicantName}`}
            onPress={() => actions.openAgreement(pitch)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
