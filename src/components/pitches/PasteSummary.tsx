import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFilledFields, type PitchPaste } from '../../rules/forms/pitchPaste';
import { layout } from '../../theme/layout';
import { useAnnouncement } from '../feedback/useAnnouncement';
import IconCaption from '../ui/IconCaption';

export default function PasteSummary({ paste }: { paste: PitchPaste }): ReactNode {
  const filledFields = formatFilledFields(paste);
  const summary = filledFields
    ? `Filled ${filledFields}. Check before saving.`
    : 'Only the message was filled.';
  const color = filledFields ? 'primary' : 'muted';
  const { notes } = paste.reading;
  useAnnouncement([summary, ...notes].join(' '));

  return (
    <View role="status" style={layout.tightStack}>
      <IconCaption icon="check-circle-outline" color={color} text={summary} />
      {notes.map((note) => (
        <IconCaption key={note} icon="information-outline" color="warning" text={note} />
      ))}
    </View>
  );
}
