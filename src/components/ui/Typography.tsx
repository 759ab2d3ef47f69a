import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, textVariants, type ColorName, type TextVariant } from '../../theme/tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  ref?: Ref<Text>;
}

export default function Typography({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactNode {
  return <Text style={[textVariants[variant], { color: colors[color] }, style]} {...textProps} />;
}
