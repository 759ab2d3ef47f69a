import {
  validateAgreement,
  validateMessage,
  validateMilestone,
  validateMilestoneTotal,
} from '../../src/rules/agreements/agreementValidation';
import { validateGig, validateSavedSearch } from '../../src/rules/gigs/gigValidation';
import { validatePitch } from '../../src/rules/pitches/pitchValidation';
import { validateProfile } from '../../src/rules/profile/profileValidation';
import { validateInteger, validateText } from '../../src/rules/validation';
import {
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPitch,
  buildProfile,
} from '../support/builders';
import { SAVED_SEARCH_FIELDS } from '../support/fieldBuilders';

const createText = (length) => 'x'.repeat(length);

describe('validateText', () => {
  test('reports the number of excess characters', () => {
    expect(validateText(createText(2600), { min: 0, max: 2000 })).toBe(
      '600 characters too long. The limit is 2000.',
    );
  });

  test('counts a surrogate pair as one character', () => {
    expect(validateText('😀😀😀', { min: 3, max: 3 })).toBeUndefined();
  });

  test('counts a surrogate pair once towards the minimum', () => {
    expect(validateText('😀😀', { min: 3, max: 9 })).toBe('Use at least 3 characters.');
  });

  test('treats whitespace as a missing value', () => {
    expect(validateText(' \n ', { min: 1, max: 9 }, 'Enter a title.')).toBe('Enter a title.');
  });

  test('does not count padding towards the minimum', () => {
    expect(validateText(' ab ', { min: 3, max: 9 })).toBe('Use at least 3 characters.');
  });
});

describe('validateInteger', () => {
  test.each([1, 365])('accepts the bound %d', (value) => {
    expect(validateInteger(value, { min: 1, max: 365 })).toBeUndefined();
  });

  test.each([0, 366, 1.5, NaN])('rejects %d', (value) => {
    expect(validateInteger(value, { min: 1, max: 365 })).toBe(
      'Enter a whole number from 1 to 365.',
    );
  });
});

describe('validateGig', () => {
  test.each([
    ['no budget', { budgetMin: null, budgetMax: null }],
    ['a fixed budget', { budgetMin: '500', budgetMax: '500' }],
    ['a range that sorts differently as text', { budgetMin: '900', budgetMax: '1200' }],
  ])('accepts %s', (_name, overrides) => {
    expect(validateGig(buildGig(overrides))).toStrictEqual({});
  });

  test.each([
    ['title', 'ab'],
    ['title', createText(101)],
    ['client', createText(61)],
    ['budgetMin', null],
    ['budgetMin', 'many'],
    ['budgetMax', null],
    ['budgetMax', '399.99'],
    ['budgetMax', '1000000000000'],
    ['currency', 'XYZ'],
    ['durationValue', 366],
    ['location', createText(101)],
    ['tags', [' ']],
    ['brief', createText(5001)],
  ])('flags only an invalid %s (case %#)', (field, value) => {
    expect(Object.keys(validateGig(buildGig({ [field]: value })))).toEqual([field]);
  });

  test('names the tag that is too long and its excess', () => {
    const { tags } = validateGig(buildGig({ tags: ['logo', 'Search Engine Optimization'] }));
    expect(tags).toBe(
      'The tag “Search Engine Optimization” is 2 characters too long. The limit is 24.',
    );
  });

  test('reports the number of excess tags', () => {
    expect(validateGig(buildGig({ tags: [...'abcdefghijkl'] })).tags).toBe(
      '2 tags too many. The limit is 10.',
    );
  });
});

test.each([
  ['applicantName', ''],
  ['price', '12.345'],
  ['days', 0],
  ['days', 3651],
  ['message', createText(2001)],
  ['contactNote', createText(201)],
  ['privateNote', createText(501)],
  ['receivedAt', '2027-01-08'],
])('validatePitch flags only an invalid %s (case %#)', (field, value) => {
  expect(Object.keys(validatePitch(buildPitch({ [field]: value }), 'USD'))).toEqual([field]);
});

describe('validateAgreement', () => {
  test.each([
    ['counterparty', ''],
    ['scope', createText(19)],
    ['scope', createText(5001)],
    ['amount', '0'],
    ['deadline', ''],
    ['deadline', '2027-02-30'],
    ['upfrontPct', 30],
    ['paymentMethodNote', ''],
    ['paymentMethodNote', createText(201)],
  ])('flags only an invalid %s (case %#)', (field, value) => {
    expect(Object.keys(validateAgreement(buildAgreement({ [field]: value }), 'USD'))).toEqual([
      field,
    ]);
  });

  test.each([0, 101])('rejects an upfront share of %d percent', (upfrontPct) => {
    const agreement = buildAgreement({ paymentTerms: 'upfront_pct', upfrontPct });
    expect(validateAgreement(agreement, 'USD').upfrontPct).toContain('from 1 to 100');
  });

  test.each([1, 100])('accepts an upfront share of %d percent', (upfrontPct) => {
    const agreement = buildAgreement({ paymentTerms: 'upfront_pct', upfrontPct });
    expect(validateAgreement(agreement, 'USD')).toEqual({});
  });

  test.each([
    ['scope', createText(20)],
    ['scope', createText(5000)],
    ['amount', '999999999999.99'],
    ['paymentMethodNote', createText(200)],
  ])('accepts %s at its limit (case %#)', (field, value) => {
    expect(validateAgreement(buildAgreement({ [field]: value }), 'USD')).toEqual({});
  });

  test('accepts a deadline in the past', () => {
    expect(validateAgreement(buildAgreement({ deadline: '2020-01-01' }), 'USD')).toEqual({});
  });
});

test.each([
  ['title', createText(101)],
  ['amount', '-1'],
  ['dueDate', ''],
])('validateMilestone flags only an invalid %s', (field, value) => {
  expect(Object.keys(validateMilestone(buildMilestone({ [field]: value }), 'USD'))).toEqual([
    field,
  ]);
});

describe('validateMilestoneTotal', () => {
  const format = { locale: 'en-US', currency: 'USD' };

  test('accepts a sum that equals the amount exactly', () => {
    expect(
      validateMilestoneTotal([{ amount: '100.4' }, { amount: '200.3' }], '300.7', format),
    ).toBeUndefined();
  });

  test('reports an excess of one cent', () => {
    expect(
      validateMilestoneTotal([{ amount: '100.4' }, { amount: '200.31' }], '300.7', format),
    ).toBe('The milestones are $0.01 over the agreed $300.70.');
  });
});

test('validateMessage requires a body', () => {
  expect(validateMessage(buildMessage({ body: '' }))).toEqual({ body: 'Enter a message.' });
});

test.each([
  ['displayName', ''],
  ['bio', createText(501)],
  ['skills', [createText(41)]],
  ['skills', [...'abcdefghijklmnopqrstu']],
  ['currency', 'usd'],
])('validateProfile flags only an invalid %s (case %#)', (field, value) => {
  expect(Object.keys(validateProfile(buildProfile({ [field]: value })))).toEqual([field]);
});

describe('validateSavedSearch', () => {
  const buildSearch = (budget) => ({
    ...SAVED_SEARCH_FIELDS,
    filters: { ...SAVED_SEARCH_FIELDS.filters, budget },
  });

  test('accepts a budget filter with one bound', () => {
    expect(validateSavedSearch(buildSearch({ currency: 'USD', min: '5', max: null }))).toEqual({});
  });

  test('rejects an inverted budget filter', () => {
    const { filters } = validateSavedSearch(buildSearch({ currency: 'USD', min: '5', max: '4' }));
    expect(filters).toBe('The maximum can’t be less than the minimum.');
  });
});
