import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, type ColorName } from '../../theme/tokens';
import GlyphIcon, { type IconName } from './GlyphIcon';
import TouchTarget, { type TouchTargetProps } from './TouchTarget';

interface Props extends Omit<TouchTargetProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export default function IconButton({
  icon,
  label,
  color = 'text',
  style,
  ...targetProps
}: Props): ReactNode {
  return (
    <TouchTarget aria-label={label} style={[styles.button, style]} {...targetProps}>
      <GlyphIcon name={icon} size={24} color={color} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
});
