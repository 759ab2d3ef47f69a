import {
  createBudgetFilterValues,
  parseBudgetFilter,
} from '../../src/rules/forms/budgetFilterForm';
import { getFilterLabels, hasFilters } from '../../src/rules/gigs/gigFilters';
import { EMPTY_FILTERS } from '../../src/search/filters';

describe.each([
  ['Draft', { statuses: ['draft'] }],
  ['Trades', { categories: ['trades'] }],
  ['Needs my reply', { needsMyReply: true }],
  ['Awaiting their reply', { awaitingTheirReply: true }],
  ['Remote only', { remoteOnly: true }],
  ['From $500', { budget: { currency: 'USD', min: '500', max: null } }],
  ['Up to €900', { budget: { currency: 'EUR', min: null, max: '900' } }],
  ['$500 – $900', { budget: { currency: 'USD', min: '500', max: '900' } }],
  ['Budget in JPY', { budget: { currency: 'JPY', min: null, max: null } }],
])('the filter "%s"', (expectedLabel, patch) => {
  const filters = { ...EMPTY_FILTERS, ...patch };

  test('has that label', () => {
    expect(getFilterLabels(filters, 'en-US')).toEqual([expectedLabel]);
  });

  test('counts as enabled', () => {
    expect(hasFilters(filters)).toBe(true);
  });
});

describe('parseBudgetFilter', () => {
  test('returns null for two blank amounts', () => {
    const result = parseBudgetFilter({ min: '', max: ' ', currency: 'USD' }, 'en-US');
    expect(result).toEqual({ ok: true, value: null });
  });

  test('round-trips a budget in the device locale', () => {
    const budget = { min: '1200.5', max: null, currency: 'EUR' };
    const result = parseBudgetFilter(createBudgetFilterValues(budget, 'de-DE'), 'de-DE');
    expect(result).toEqual({ ok: true, value: budget });
  });

  test('rejects text that is not an amount', () => {
    const result = parseBudgetFilter({ min: '1e3', max: '', currency: 'USD' }, 'en-US');
    expect(result).toEqual({ ok: false, errors: { min: expect.any(String) } });
  });
});
