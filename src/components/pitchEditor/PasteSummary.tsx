import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFilledFields, type PitchPaste } from '../../rules/forms/pitchPaste';
import { layout } from '../../theme/layout';
import { useAnnouncement } from '../feedback/useAnnouncement';
import GlyphIcon from '../ui/GlyphIcon';
import Typography from '../ui/Typography';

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
      <View style={layout.row}>
        <GlyphIcon name="check-circle-outline" size={16} color={color} />
        <Typography variant="caption" color={color} style={layout.fill}>
          {summary}
        </Typography>
      </View>
      {notes.map((note) => (
        <View key={note} style={layout.row}>
          <GlyphIcon name="information-outline" size={16} color="warning" />
          <Typography variant="caption" color="warning" style={layout.fill}>
            {note}
          </Typography>
        </View>
      ))}
    </View>
  );
}
