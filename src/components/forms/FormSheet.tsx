import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { Easing, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import ModalFrame from '../dialogs/ModalFrame';
import FooterBar from '../layout/FooterBar';
import FocusedInputScroller from './FocusedInputScroller';
import FormBody from './FormBody';
import type { FormStatus } from './formTypes';
import { renderSheetInput } from './renderSheetInput';
import SheetBackdrop from './SheetBackdrop';
import SheetHandle from './SheetHandle';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const SNAP_POINTS = ['100%'];
/** Scrolling is locked until the animation ends, and the default spring is slow to settle. */
const SLIDE_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = FadeOut.duration(150);

interface Props {
  title: string;
  form: FormStatus;
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** Called when the opening animation ends. The content cannot scroll before that. */
  onOpened?: () => void;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A form in a bottom sheet, for the `overlay` of ScreenScaffold. It is open while mounted. */
export default function FormSheet({
  title,
  form,
  footer,
  onOpened,
  onClose,
  children,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isScreenFocused = useIsFocused();
  // Under another screen, a mounted sheet would intercept the Android back button.
  if (!isScreenFocused) return null;

  return (
    <Animated.View exiting={EXIT_ANIMATION} style={StyleSheet.absoluteFill}>
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animationConfigs={SLIDE_ANIMATION}
        enableOverDrag={false}
        // Removes the padding below the sheet, into which a browser can scroll on focus.
        overDragResistanceFactor={0}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        topInset={insets.top + spacing.lg}
        keyboardBehavior="extend"
        // With adjustResize the library waits for a window resize, which edge-to-edge disables.
        android_keyboardInputMode="adjustPan"
        // The defaults merge the content into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        backdropComponent={SheetBackdrop}
        handleComponent={SheetHandle}
        containerStyle={{ marginHorizontal: Math.max(0, (width - sizes.contentMaxWidth) / 2) }}
        style={styles.sheet}
        onChange={(index) => {
          if (index === 0) onOpened?.();
        }}
        onClose={onClose}
      >
        <ModalFrame title={title} onDismiss={onClose} style={layout.fill}>
          <FormBody
            form={form}
            ScrollComponent={BottomSheetScrollView}
            renderInput={renderSheetInput}
          >
            <FocusedInputScroller />
            {children}
          </FormBody>
          <FooterBar bottomInset={isKeyboardVisible ? 0 : insets.bottom}>{footer}</FooterBar>
        </ModalFrame>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radii.modal,
    borderTopRightRadius: radii.modal,
    backgroundColor: colors.surface,
  },
});
