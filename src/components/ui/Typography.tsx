import type { ReactNode, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  colors,
  maxFontScales,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../theme/tokens';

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
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? maxFontScales.title : undefined}
      style={[styles.text, textVariants[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Without `minWidth`, a browser does not shrink text below its longest word.
  text: { minWidth: 0 },
});
