import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';
import ButtonRow from '../layout/ButtonRow';
import TouchTarget from '../ui/TouchTarget';
import { useDialogs } from './DialogContext';
import ModalFrame from './ModalFrame';

const BACKDROP_ANIMATION = FadeIn.duration(150);

interface Props {
  title: string;
  onDismiss: () => void;
  /**
   * Rendered in a Portal, so it has no navigation context. A child must own the state of its text
   * inputs: state above a Portal arrives one render late and moves the cursor.
   */
  children: ReactNode;
  /** Buttons fixed below the scrolling content. */
  actions?: ReactNode;
}

/** A dialog at the bottom of the screen, above the keyboard. It is open while mounted. */
export default function ModalDialog({ title, onDismiss, children, actions }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { registerDialog } = useDialogs();
  const dismissDialog = useEffectEvent(onDismiss);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(
    () => registerDialog({ dismiss: () => dismissDialog(), setIsCovered }),
    [registerDialog],
  );

  return (
    <Portal>
      <KeyboardAvoidingView
        aria-hidden={isCovered}
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <Animated.View aria-hidden entering={BACKDROP_ANIMATION} style={StyleSheet.absoluteFill}>
          <TouchTarget tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
        </Animated.View>
        <ModalFrame
          title={title}
          onDismiss={onDismiss}
          style={[
            layout.centeredColumn,
            styles.surface,
            { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm },
          ]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {actions !== undefined && (
            <View style={styles.content}>
              <ButtonRow>{actions}</ButtonRow>
            </View>
          )}
        </ModalFrame>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.sm },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  surface: {
    paddingVertical: spacing.sm,
    borderRadius: radii.modal,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
