import type { Page, ViewportSize } from '@playwright/test';
import { createSampleWorkspace } from '../../dev/sampleWorkspace';
import { NOW } from '../../test/support/builders';
import { test } from '../support/fixtures';
import { SCREEN_STATES } from '../support/screens/allStates';
import { createLongestWorkspace } from '../support/screens/longestWorkspace';
import { openScreenState, waitForAnimations } from '../support/screens/screenState';
import { applyFontScale } from './fontScale';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 320, height: 568 },
];
const LARGE_TEXT_VIEWPORT = { width: 320, height: 844 };
const LARGE_FONT_SCALE = 2;

const SAMPLE_WORKSPACE = createSampleWorkspace(NOW);
const WORKSPACES = { sample: SAMPLE_WORKSPACE, longest: createLongestWorkspace(SAMPLE_WORKSPACE) };

async function captureViewport(page: Page, viewport: ViewportSize, path: string) {
  await page.setViewportSize(viewport);
  await waitForAnimations(page);
  // The sheet starts to animate its height only after it has measured the new viewport.
  for (const modal of await page.getByRole('dialog').elementHandles()) {
    await modal.waitForElementState('stable');
  }
  await page.screenshot({ path });
}

for (const [workspaceName, workspace] of Object.entries(WORKSPACES)) {
  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${workspaceName}/${stateName}`, async ({ page }, { title }) => {
      const pathPrefix = `dist/screenshots/${title}`;
      await openScreenState(page, state, workspace);

      for (const viewport of VIEWPORTS) {
        await captureViewport(page, viewport, `${pathPrefix}.${viewport.width}.png`);
      }
      await applyFontScale(page, LARGE_FONT_SCALE);
      await captureViewport(page, LARGE_TEXT_VIEWPORT, `${pathPrefix}.large-text.png`);
    });
  }
}
