import type { Page } from '@playwright/test';
import { waitForAnimations } from './screenState';

interface Display {
  name: string;
  width: number;
  height: number;
  fontScale: number;
}

interface Fiber {
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  stateNode: unknown;
  child: Fiber | null;
  sibling: Fiber | null;
}

export const PHONE: Display = { name: '390', width: 390, height: 844, fontScale: 1 };
const TABLET: Display = { name: '820', width: 820, height: 1180, fontScale: 1 };
export const SMALL_PHONE: Display = { name: '320', width: 320, height: 568, fontScale: 1 };
export const LARGE_TEXT: Display = { name: 'large-text', width: 320, height: 844, fontScale: 2 };

/** `LARGE_TEXT` is last, because scaled text is not restored. */
export const DISPLAYS = [PHONE, TABLET, SMALL_PHONE, LARGE_TEXT];

/** Scales the mounted text as the text size setting of a phone does. */
function scaleText(page: Page, scale: number) {
  return page.locator('#root').evaluate((container, fontScale) => {
    const scaleByNode = new Map<unknown, number>();

    // The props that cap the scale have no DOM attribute, so they are read from the React tree.
    function collectScales(fiber: Fiber, inheritedScale: number) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      const fiberScale = maxScale ? Math.min(fontScale, maxScale) : inheritedScale;
      scaleByNode.set(fiber.stateNode, fiberScale);
      for (let child = fiber.child; child; child = child.sibling) collectScales(child, fiberScale);
    }

    function scaleProperty(property: string) {
      // Every value is read before any is written, or nested text would be scaled twice.
      const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], span');
      const entries = [...elements].map((element) => ({
        element,
        value: getComputedStyle(element).getPropertyValue(property),
      }));
      for (const { element, value } of entries) {
        if (value.endsWith('px'))
          element.style.setProperty(property, `calc(${value} * ${scaleByNode.get(element)})`);
      }
    }

    const [, rootFiber] =
      Object.entries(container).find(([key]) => key.startsWith('__reactContainer')) ?? [];
    collectScales(rootFiber.stateNode.current, fontScale);
    scaleProperty('font-size');
    scaleProperty('line-height');
  }, scale);
}

export async function applyDisplay(page: Page, { width, height, fontScale }: Display) {
  // The dev entry passes this attribute to the app on the next resize.
  await page
    .locator('html')
    .evaluate((root, value) => root.setAttribute('data-font-scale', value), String(fontScale));
  await page.setViewportSize({ width, height });
  await waitForAnimations(page);
  if (fontScale !== 1) {
    await scaleText(page, fontScale);
    await waitForAnimations(page);
  }
  // The sheet starts to animate its height only after it has measured the new viewport.
  for (const modal of await page.getByRole('dialog').elementHandles()) {
    await page.waitForFunction(
      (node) => (node as Element).getBoundingClientRect().bottom < innerHeight + 1,
      modal,
    );
    await modal.waitForElementState('stable');
  }
}
