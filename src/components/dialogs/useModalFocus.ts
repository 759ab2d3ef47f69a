import { useEffect, useEffectEvent, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, type Text, type View } from 'react-native';

export interface ModalFocusOptions {
  containerRef: RefObject<View | null>;
  titleRef: RefObject<Text | null>;
  onDismiss: () => void;
}

/** Moves screen reader focus to the title of a modal. The Android back button dismisses. */
export function useModalFocus({ titleRef, onDismiss }: ModalFocusOptions): void {
  const dismissModal = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissModal();
      return true;
    });
    return () => subscription.remove();
  }, [titleRef]);
}
