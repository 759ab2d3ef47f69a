/**
 * Runs `handleBlur` after the next click. A browser blurs an input on `mousedown`, and a layout
 * change at that point would move or unmount the pressed control before it receives the click.
 */
export function scheduleBlur(handleBlur: () => void): void {
  document.addEventListener('click', () => setTimeout(handleBlur), { capture: true, once: true });
}
