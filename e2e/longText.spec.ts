import { expect } from '@playwright/test';
import { createSampleWorkspace } from '../dev/sampleWorkspace';
import { NOW } from '../test/support/builders';
import { getButton } from './support/controls';
import { test } from './support/fixtures';
import { SCREEN_STATES } from './support/screens/allStates';
import { createLongestWorkspace } from './support/screens/longestWorkspace';
import { openScreenState } from './support/screens/screenState';

const WORKSPACE = createLongestWorkspace(createSampleWorkspace(NOW));

test('a long word in a dialog title leaves Close in the viewport', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['milestone-menu'], WORKSPACE);

  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('a long word in a toast leaves Undo in the viewport', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['pitch-detail-declined-toast'], WORKSPACE);

  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
});
