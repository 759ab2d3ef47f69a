import { parseSettings } from '../../dev/settings';

test('defaults to local billing and an empty workspace in device storage', () => {
  expect(parseSettings({}, '')).toEqual({
    billing: 'local',
    storage: 'device',
    workspace: 'empty',
  });
});

test('reads the environment', () => {
  const environment = { billing: 'none', storage: 'memory', workspace: 'sample' };

  expect(parseSettings(environment, '')).toEqual(environment);
});

test('prefers a URL parameter to the environment', () => {
  expect(parseSettings({ workspace: 'sample' }, '?workspace=1000').workspace).toBe(1000);
});

test.each([
  ['billing', 'store', 'local or none or unresponsive'],
  ['storage', 'disk', 'device or memory'],
  ['workspace', '1e3', 'empty, sample or a gig count from 0 to 100000'],
  ['workspace', '100001', 'empty, sample or a gig count from 0 to 100000'],
])('rejects %s=%s and names the valid values', (name, value, expected) => {
  expect(() => parseSettings({}, `?${name}=${value}`)).toThrow(
    `Invalid dev setting ${name}="${value}": expected ${expected}.`,
  );
});
