import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type Text, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';
import { useModalFocus } from './useModalFocus';

interface Props {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The title, Close button and focus handling shared by dialogs and bottom sheets. */
export default function ModalFrame({ title, onDismiss, children, style }: Props): ReactNode {
  const containerRef = useRef<View>(null);
  const titleRef = useRef<Text>(null);
  useModalFocus({ containerRef, titleRef, onDismiss });

  return (
    <View
      ref={containerRef}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.frame, style]}
    >
      <View style={styles.header}>
        <Typography
          ref={titleRef}
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={3}

          style={styles.title}
        >
          {title}
        </Typography>
        <IconButton icon="close" label="Close" onPress={onDismiss} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
  title: { flex: 1, marginVertical: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
