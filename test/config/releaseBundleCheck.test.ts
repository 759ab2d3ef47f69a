import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../.ci/checkReleaseBundles.js');
const RELEASE_SOURCES = ['/index.ts', '/src/device/files.ts', '/node_modules/library/dev/log.js'];

function runCheck(sourcesByPlatform: Record<string, string[]>) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'handsel-bundles-'));
  for (const platform of ['ios', 'android', 'web']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources = sourcesByPlatform[platform] ?? RELEASE_SOURCES;
    mkdirSync(bundleDirectory, { recursive: true });
    writeFileSync(path.join(bundleDirectory, 'index.js.map'), JSON.stringify({ sources }));
  }
  const result = spawnSync(process.execPath, [SCRIPT_PATH, outputDirectory], { encoding: 'utf8' });
  rmSync(outputDirectory, { recursive: true });
  return result;
}

test('passes bundles that contain only release modules', () => {
  expect(runCheck({}).status).toBe(0);
});

test.each([
  ['ios', '/dev/localBilling.ts'],
  ['android', '/test/support/fakeBilling.ts'],
  ['web', '/e2e/fixtures.ts'],
  ['web', '/bench/search.ts'],
])('fails when the %s bundle contains %s', (platform, modulePath) => {
  const { status, stderr } = runCheck({ [platform]: [...RELEASE_SOURCES, modulePath] });

  expect(status).toBe(1);
  expect(stderr).toContain(`The ${platform} bundle contains ${modulePath}.`);
});

test('fails when a source map does not list the release entry', () => {
  const { status, stderr } = runCheck({ android: [] });

  expect(status).toBe(1);
  expect(stderr).toContain('The android source maps do not list /index.ts.');
});
