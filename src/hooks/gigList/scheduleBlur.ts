/** A press on a control does not blur a native input, so the layout can change immediately. */
export function scheduleBlur(handleBlur: () => void): void {
  handleBlur();
}
