export interface DevSettings {
  billing: 'local' | 'none' | 'unresponsive';
  storage: 'device' | 'memory';
  /** The seed for empty storage. A number is the gig count of a generated workspace. */
  workspace: 'empty' | 'sample' | number;
}

type SettingName = keyof DevSettings;

const MAX_GIG_COUNT = 100_000;

function createSettingError(name: SettingName, value: string, expected: string): Error {
  return new Error(`Invalid dev setting ${name}="${value}": expected ${expected}.`);
}

function parseChoice<Choice extends string>(
  name: SettingName,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === value);
  if (!choice) throw createSettingError(name, value, choices.join(' or '));
  return choice;
}

function parseWorkspaceSetting(value: string): DevSettings['workspace'] {
  if (value === 'empty' || value === 'sample') return value;
  if (/^\d+$/.test(value) && Number(value) <= MAX_GIG_COUNT) return Number(value);
  throw createSettingError(
    'workspace',
    value,
    `empty, sample or a gig count from 0 to ${MAX_GIG_COUNT}`,
  );
}

/** A parameter in `queryString` overrides the value of the same name in `environment`. */
export function parseSettings(
  environment: Partial<Record<SettingName, string>>,
  queryString: string,
): DevSettings {
  const parameters = new URLSearchParams(queryString);
  function getValue(name: SettingName, defaultValue: string): string {
    return parameters.get(name) || environment[name] || defaultValue;
  }

  return {
    billing: parseChoice('billing', getValue('billing', 'local'), [
      'local',
      'none',
      'unresponsive',
    ]),
    storage: parseChoice('storage', getValue('storage', 'device'), ['device', 'memory']),
    workspace: parseWorkspaceSetting(getValue('workspace', 'empty')),
  };
}
