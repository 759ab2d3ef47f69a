import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { colors, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon, hidden from screen readers. */
export default function GlyphIcon({ name, size = 20, color = 'muted' }: Props): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
