import { useEffect, useEffectEvent } from 'react';
import type { ModalFocusOptions } from './useModalFocus';

const TABBABLE_SELECTOR =
  ':is(button, input, select, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

function trapTabKey(event: KeyboardEvent, container: HTMLElement): void {
  const elements = [...container.querySelectorAll<HTMLElement>(TABBABLE_SELECTOR)];
  if (event.shiftKey) elements.reverse();
  if (event.target === container || event.target === elements.at(-1)) {
    event.preventDefault();
    elements[0]?.focus();
  }
}

/** Moves keyboard focus into a modal, traps it, and restores it on unmount. Escape dismisses. */
export function useModalFocus({ containerRef, onDismiss }: ModalFocusOptions): void {
  const dismissModal = useEffectEvent(onDismiss);

  useEffect(() => {
    const container: unknown = containerRef.current;
    if (!(container instanceof HTMLElement)) return;
    const opener = document.activeElement;
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') dismissModal();
      if (event.key === 'Tab') trapTabKey(event, container);
    };
    // Removing the focused element moves focus to the body, outside the keydown listener.
    const removalObserver = new MutationObserver(() => {
      if (document.activeElement === document.body) container.focus({ preventScroll: true });
    });

    container.tabIndex = -1;
    container.focus({ preventScroll: true });
    container.addEventListener('keydown', handleKeyDown);
    removalObserver.observe(container, { childList: true, subtree: true });
    return () => {
      removalObserver.disconnect();
      container.removeEventListener('keydown', handleKeyDown);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [containerRef]);
}
