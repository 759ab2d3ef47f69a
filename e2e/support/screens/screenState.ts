import { expect, type Page } from '@playwright/test';
import type { Workspace } from '../../../src/rules/workspace';
import { getVisibleText } from '../controls';
import { launchApp, type LaunchOptions } from '../fixtures';

export type Step = (page: Page) => Promise<unknown>;

export interface ScreenState {
  /** Overrides the launch options. The parameter is the workspace that is launched by default. */
  getLaunchOptions?: (workspace: Workspace) => LaunchOptions;
  steps: Step[];
  /** Visible once the state is reached. A screenshot is scrolled to show it. */
  expectedText: string | RegExp;
}

/** Longer than the animations of the sheet, the dialogs and the floating labels. */
const ANIMATION_TIMEOUT_MS = 350;

export function waitForAnimations(page: Page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function openScreenState(page: Page, state: ScreenState, workspace: Workspace) {
  await launchApp(page, { workspace, ...state.getLaunchOptions?.(workspace) });
  for (const runStep of state.steps) await runStep(page);
  await expect(getVisibleText(page, state.expectedText).first()).toBeVisible();
  await waitForAnimations(page);
}

/** Does nothing if the text is already in view, or was in a toast that has timed out. */
export function scrollToExpectedText(page: Page, { expectedText }: ScreenState) {
  return getVisibleText(page, expectedText).evaluateAll((nodes) =>
    nodes.at(-1)?.scrollIntoViewIfNeeded(),
  );
}
