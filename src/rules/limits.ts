/** Inclusive bounds: character counts for text, item counts for lists, values for integers. */
export interface Bounds {
  min: number;
  max: number;
}

/** The single definition of each field limit, used by forms, rules and import. */
export const LIMITS = {
  personName: { min: 1, max: 60 },
  bio: { min: 0, max: 500 },
  skill: { min: 1, max: 40 },
  skillCount: { min: 0, max: 20 },
  linkLabel: { min: 1, max: 40 },
  linkUrl: { min: 1, max: 2000 },
  gigTitle: { min: 3, max: 100 },
  client: { min: 0, max: 60 },
  durationValue: { min: 1, max: 365 },
  location: { min: 0, max: 100 },
  tag: { min: 1, max: 24 },
  tagCount: { min: 0, max: 10 },
  brief: { min: 0, max: 5000 },
  pitchDays: { min: 1, max: 3650 },
  pitchMessage: { min: 0, max: 2000 },
  contactNote: { min: 0, max: 200 },
  privateNote: { min: 0, max: 500 },
  scope: { min: 20, max: 5000 },
  upfrontPct: { min: 1, max: 100 },
  paymentMethodNote: { min: 1, max: 200 },
  milestoneTitle: { min: 1, max: 100 },
  messageBody: { min: 1, max: 2000 },
  savedSearchName: { min: 1, max: 40 },
  searchQuery: { min: 0, max: 200 },
} as const satisfies Record<string, Bounds>;

/** No input accepts more UTF-16 code units than this: laying them out would block the UI thread. */
export const MAX_INPUT_LENGTH = 20_000;

/**
 * The `maxLength` of an input, which lays out a paste before it reports it. It is far above
 * `MAX_INPUT_LENGTH`, so text that the platform truncates is still rejected with an error.
 */
export const MAX_NATIVE_INPUT_LENGTH = 2 * MAX_INPUT_LENGTH;
