import { test as baseTest, expect, type Page } from '@playwright/test';
import { createMemoryStorage } from '../../dev/memoryStorage';
import type { Workspace } from '../../src/rules/workspace';
import { buildWorkspace, NOW } from '../../test/support/builders';
import { seedStore } from '../../test/support/stores';

/** Fails on any console error, uncaught exception or request that leaves the app's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') violations.push(`console.error: ${message.text()}`);
    });
    page.on('pageerror', (error) => violations.push(`uncaught exception: ${error.message}`));
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:')
        violations.push(`cross-origin request: ${request.url()}`);
    });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export interface LaunchOptions {
  /** Null launches a fresh install. */
  workspace?: Workspace | null;
  /** URL parameters that the dev entry reads. */
  settings?: Record<string, string>;
  isOnline?: boolean;
}

/** Launches the app with the clock running from `NOW`. `page.reload()` then acts as a restart. */
export async function launchApp(
  page: Page,
  { workspace = buildWorkspace(), settings = {}, isOnline = true }: LaunchOptions = {},
) {
  const entries = new Map<string, string>();
  if (workspace) await seedStore(createMemoryStorage(entries), workspace);

  await page.clock.install({ time: NOW });
  await page.addInitScript(
    (options) => {
      // Chromium reports offline when loopback is its only network interface.
      Object.defineProperty(navigator, 'onLine', { value: options.isOnline, configurable: true });
      if (localStorage.length > 0) return;
      for (const [key, value] of options.entries) localStorage.setItem(key, value);
    },
    { entries: [...entries], isOnline },
  );
  await page.goto(`/?${new URLSearchParams(settings)}`);
}
