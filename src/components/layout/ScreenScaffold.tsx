import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';
import FooterBar from './FooterBar';

interface Props {
  header?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Covers the screen, outside its keyboard avoidance, and hides it from screen readers. */
  overlay?: ReactNode;
  background?: 'page' | 'surface';
  children: ReactNode;
}

/**
 * The root of every screen: safe-area insets and keyboard avoidance. Both platforms need the
 * `padding` behavior, because an edge-to-edge Android window does not resize for the keyboard.
 */
export default function ScreenScaffold({
  header,
  footer,
  overlay,
  background = 'page',
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors[background],
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={layout.fill}>
      <KeyboardAvoidingView
        aria-hidden={Boolean(overlay)}
        collapsable={false}
        behavior="padding"
        // The keyboard covers the bottom inset that FooterBar adds.
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={[layout.fill, frameStyle]}
      >
        {header}
        <View style={[layout.fill, layout.centeredColumn]}>{children}</View>
        {footer ? <FooterBar bottomInset={insets.bottom}>{footer}</FooterBar> : null}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}
