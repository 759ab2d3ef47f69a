import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Id, Message } from '../../rules/records';
import { layout } from '../../theme/layout';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import DetailSection from './DetailSection';
import MessageCard from './MessageCard';

interface Props {
  /** In order of creation. The section shows the newest first. */
  messages: readonly Message[];
  isEditable: boolean;
  onAdd: () => void;
  onDelete: (messageId: Id) => void;
}

export default function MessageSection({
  messages,
  isEditable,
  onAdd,
  onDelete,
}: Props): ReactNode {
  return (
    <DetailSection
      title="Messages"
      action={isEditable ? { icon: 'plus', label: 'Add message', onPress: onAdd } : undefined}
    >
      {messages.length === 0 && (
        <SurfaceCard>
          <Typography variant="caption" color="muted">
            {isEditable
              ? 'No messages yet. Keep a note here of what you send and receive.'
              : 'No messages'}
          </Typography>
        </SurfaceCard>
      )}
      <View style={layout.stack}>
        {[...messages].reverse().map((message) => (
          <MessageCard
            key={message.id}
            message={message}
            isEditable={isEditable}
            onDelete={() => onDelete(message.id)}
          />
        ))}
      </View>
    </DetailSection>
  );
}
