import type { Page } from '@playwright/test';

/** Simulates the text size setting of a phone, which react-native-web ignores. */
export function applyFontScale(page: Page, scale: number) {
  return page.evaluate((fontScale) => {
    // The props that cap the scale have no DOM attribute, so they are read from the React tree.
    function getElementScale(element: Element) {
      const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = elementFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    function scaleProperty(selector: string, property: string) {
      // Every value is read before any is written, or nested text would be scaled twice.
      const entries = [...document.querySelectorAll<HTMLElement>(selector)].map((element) => ({
        element,
        value: getComputedStyle(element).getPropertyValue(property),
      }));
      for (const { element, value } of entries) {
        if (value.endsWith('px'))
          element.style.setProperty(property, `calc(${value} * ${getElementScale(element)})`);
      }
    }

    const textSelector = '[dir="auto"], span';
    scaleProperty(textSelector, 'font-size');
    scaleProperty(textSelector, 'line-height');
    // The app multiplies an inline flex basis by `fontScale`, which is always 1 in a browser.
    scaleProperty('[style*="flex-basis"]', 'flex-basis');
  }, scale);
}
