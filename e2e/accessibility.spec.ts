import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { createSampleWorkspace } from '../dev/sampleWorkspace';
import { NOW } from '../test/support/builders';
import { test } from './support/fixtures';
import { SCREEN_STATES } from './support/screens/allStates';
import { openScreenState } from './support/screens/screenState';

const WORKSPACE = createSampleWorkspace(NOW);
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

function getControls(page: Page, name?: RegExp) {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((union, locator) =>
    union.or(locator),
  );
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page to support cross-origin frames. The app has none.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findUnnamedControls(page: Page) {
  // An icon glyph is neither a letter nor a digit, so it does not count as a name.
  return getControls(page, /^[^a-z0-9]*$/i).evaluateAll((controls) =>
    controls.map((control) => control.outerHTML),
  );
}

function findSmallControls(page: Page) {
  return getControls(page).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} is accessible`, async ({ page }) => {
    await openScreenState(page, state, WORKSPACE);

    expect.soft(await findSeriousViolations(page), 'axe violations').toEqual([]);
    expect.soft(await findUnnamedControls(page), 'controls with no name').toEqual([]);
    expect.soft(await findSmallControls(page), 'controls below MIN_TARGET_SIZE').toEqual([]);
  });
}
