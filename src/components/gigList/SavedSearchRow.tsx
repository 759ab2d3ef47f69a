import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import GlyphIcon from '../ui/GlyphIcon';
import IconButton from '../ui/IconButton';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';

interface Props {
  name: string;
  description: string;
  onOpen: () => void;
  onDelete: () => void;
}

export default function SavedSearchRow({ name, description, onOpen, onDelete }: Props): ReactNode {
  return (
    <View style={layout.row}>
      <TouchTarget
        aria-label={`Open search ${name}`}
        accessibilityHint={description}
        onPress={onOpen}
        style={[layout.row, layout.fill]}
      >
        <GlyphIcon name="bookmark-outline" size={22} color="primary" />
        <View style={layout.fill}>
          <Typography variant="heading">{name}</Typography>
          <Typography variant="caption" color="muted" numberOfLines={2}>
            {description}
          </Typography>
        </View>
      </TouchTarget>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={`Delete search ${name}`}
        onPress={onDelete}
      />
    </View>
  );
}
