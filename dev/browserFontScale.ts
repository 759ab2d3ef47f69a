import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. This reports the `data-font-scale` attribute
 * of the root element instead, from the next resize on, so that a browser test gets the layouts of
 * large text. It must be called before any component subscribes to `Dimensions`.
 */
export function enableFontScaleOverride(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
