import * as fc from 'fast-check';
import { sumAmounts } from '../../src/rules/amounts';
import { addDays } from '../../src/rules/dates';
import {
  appendMilestoneRow,
  NO_MILESTONE_CHANGES,
  replaceMilestoneRow,
} from '../../src/rules/forms/milestoneChanges';
import {
  createTermsFormValues,
  getIncludedRows,
  getMilestoneContext,
  parseTermsForm,
} from '../../src/rules/forms/termsForm';
import { formatErrorSummary } from '../../src/rules/forms/termsGuidance';
import { buildAgreement, buildMilestone } from '../support/builders';

const USD = { locale: 'en-US', currency: 'USD' };
const CONTEXT = {
  applicantName: 'Fern Studio',
  savedMilestones: [],
  today: '2027-01-08',
  format: USD,
};
const SPLIT_IN_THREE = { ...NO_MILESTONE_CHANGES, splitCount: 3 };

function buildValues(overrides = {}) {
  return {
    ...createTermsFormValues(buildAgreement({ paymentTerms: 'milestones' }), USD),
    ...overrides,
  };
}

function parseTerms(values, context = CONTEXT) {
  const result = parseTermsForm(values, context);
  if (!result.ok) throw new Error(`Unexpected form errors: ${JSON.stringify(result.errors)}`);
  return result.value;
}

function getErrorSummary(values) {
  return formatErrorSummary(parseTermsForm(values, CONTEXT).errors, values, CONTEXT);
}

/** A null `patch` removes the row. */
function patchRow(values, index, patch, context = CONTEXT) {
  const row = getIncludedRows(values, context)[index];
  const rowValues = patch && { ...row.values, ...patch };
  const milestoneContext = getMilestoneContext(values, context);
  return {
    ...values,
    milestones: replaceMilestoneRow(values.milestones, row, rowValues, milestoneContext),
  };
}

describe('terms', () => {
  test.each([
    ['de-DE', 'EUR', '1200.5'],
    ['en-US', 'LYD', '463.872'],
    ['de-DE', 'LYD', '1.2'],
  ])('an untouched form keeps its amount in %s, %s', (locale, currency, amount) => {
    const format = { locale, currency };
    const values = createTermsFormValues(buildAgreement({ amount }), format);
    expect(parseTerms(values, { ...CONTEXT, format }).fields.amount).toBe(amount);
  });

  test.each(['30', ' 30 % ', '%30', '٣٠', '٣٠٪', '３０％'])(
    'parses the percentage %j',
    (upfrontPct) => {
      const values = buildValues({ paymentTerms: 'upfront_pct', upfrontPct });
      expect(parseTerms(values).fields.upfrontPct).toBe(30);
    },
  );

  test.each(['', '0', '101', '12.5', '1%0'])('rejects the percentage %j', (upfrontPct) => {
    const values = buildValues({ paymentTerms: 'upfront_pct', upfrontPct });
    expect(parseTermsForm(values, CONTEXT).errors.upfrontPct).toBe(
      'Enter a whole number from 1 to 100.',
    );
  });

  test('ignores the percentage under another payment condition', () => {
    const values = buildValues({ paymentTerms: 'on_completion', upfrontPct: 'abc' });
    expect(parseTerms(values).fields.upfrontPct).toBe(0);
  });

  test('ignores hidden new milestones under another payment condition', () => {
    const values = buildValues({ paymentTerms: 'on_completion', milestones: SPLIT_IN_THREE });
    expect(parseTerms(values).milestones).toEqual([]);
  });

  test('ignores the hidden client field of an incoming pitch', () => {
    const values = buildValues({ paymentTerms: 'on_completion', client: '' });
    expect(parseTerms(values).fields.counterparty).toBe('Fern Studio');
  });

  test('the error summary separates blank terms from invalid ones', () => {
    const values = buildValues({ scope: 'A logo', deadline: '' });
    expect(getErrorSummary(values)).toBe('Still needed: deadline, milestones. To fix: scope');
  });
});

describe('a split', () => {
  test('spreads its due dates up to the deadline', () => {
    const { milestones } = parseTerms(buildValues({ milestones: SPLIT_IN_THREE }));
    expect(milestones.map(({ dueDate }) => dueDate)).toEqual([
      '2027-01-13',
      '2027-01-18',
      '2027-01-22',
    ]);
  });

  test('sums to the agreed amount', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 99_999_999_999_999 }),
      fc.constantFrom(2, 3),
      (centCount, splitCount) => {
        const values = buildValues({
          amount: (centCount / 100).toFixed(2),
          milestones: { ...NO_MILESTONE_CHANGES, splitCount },
        });
        const { fields, milestones } = parseTerms(values);
        expect(sumAmounts(milestones.map(({ amount }) => amount))).toBe(fields.amount);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test.each([-5, 0, 1])('is all due on a deadline that is %i days away', (dayCount) => {
    const deadline = addDays(CONTEXT.today, dayCount);
    const { milestones } = parseTerms(buildValues({ deadline, milestones: SPLIT_IN_THREE }));
    expect(milestones.map(({ dueDate }) => dueDate)).toEqual([deadline, deadline, deadline]);
  });

  test('adds no error while the amount and the deadline are blank', () => {
    const values = buildValues({ amount: '', deadline: '', milestones: SPLIT_IN_THREE });
    expect(getErrorSummary(values)).toBe('Still needed: agreed amount, deadline');
  });

  test('edited before the deadline is set still gets its due dates', () => {
    const values = patchRow(buildValues({ deadline: '', milestones: SPLIT_IN_THREE }), 0, {
      title: 'Sketches',
    });
    const { milestones } = parseTerms({ ...values, deadline: '2027-01-11' });
    expect(milestones.map(({ dueDate }) => dueDate)).toEqual([
      '2027-01-09',
      '2027-01-10',
      '2027-01-11',
    ]);
  });

  test('stops following the amount after a row is edited', () => {
    const values = patchRow(buildValues({ milestones: SPLIT_IN_THREE }), 0, { title: 'Sketches' });
    const { milestones } = parseTerms({ ...values, amount: '900' });
    expect(milestones.map(({ amount }) => amount)).toEqual(['150', '150', '150']);
  });
});

describe('changes to saved milestones', () => {
  const milestone = buildMilestone();
  const context = { ...CONTEXT, savedMilestones: [milestone] };

  test('a new row starts with the unassigned amount and the deadline', () => {
    const changes = appendMilestoneRow(
      NO_MILESTONE_CHANGES,
      getMilestoneContext(buildValues(), context),
    );
    expect(changes.additions).toEqual([{ title: '', amount: '300', dueDate: '2027-01-22' }]);
  });

  test('keep a milestone that was added and moved later', () => {
    const values = patchRow(buildValues(), 0, { amount: '100' }, context);
    const savedMilestones = [buildMilestone({ id: 'milestone-2' }), { ...milestone, sortIndex: 1 }];
    expect(parseTerms(values, { ...context, savedMilestones }).milestones).toMatchObject([
      { id: 'milestone-2', amount: '150' },
      { id: 'milestone-1', amount: '100' },
    ]);
  });

  test('do not revert a milestone that was edited later', () => {
    const values = patchRow(buildValues(), 0, { amount: '100' }, context);
    const savedMilestones = [{ ...milestone, amount: '200' }];
    expect(parseTerms(values, { ...context, savedMilestones }).milestones).toMatchObject([
      { amount: '200' },
    ]);
  });

  test.each([{ title: 'Sketches' }, { done: true }])(
    'do not remove a milestone that later changed to %j',
    (patch) => {
      const values = patchRow(buildValues(), 0, null, context);
      const savedMilestones = [{ ...milestone, ...patch }];
      expect(parseTerms(values, { ...context, savedMilestones }).milestones).toMatchObject([
        { id: 'milestone-1' },
      ]);
    },
  );

  test('do not restore a milestone that was deleted later', () => {
    const values = patchRow(buildValues(), 0, { amount: '100' }, context);
    expect(getIncludedRows(values, { ...context, savedMilestones: [] })).toEqual([]);
  });
});
