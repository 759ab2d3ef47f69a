import { formatBudgetPosition } from '../../../src/rules/pitches/budgetPosition';
import { createPricePlot } from '../../../src/rules/pitches/pricePlot';
import { formatPriceSummary, getPriceStatistics } from '../../../src/rules/pitches/priceStatistics';
import { buildGig } from '../../support/builders';

const GIG = buildGig({ budgetMin: '400', budgetMax: '700' });
const GIG_WITHOUT_BUDGET = buildGig({ budgetMin: null, budgetMax: null });

describe('formatBudgetPosition', () => {
  test.each([
    ['380', '$20 under'],
    ['399.99', '$0.01 under'],
    ['400', 'in budget'],
    ['700', 'in budget'],
    ['700.01', '$0.01 over'],
    ['999999999999.99', '$999,999,999,299.99 over'],
  ])('%s is %s', (price, expected) => {
    expect(formatBudgetPosition(price, GIG, 'en-US')).toBe(expected);
  });

  test('is undefined without a budget', () => {
    expect(formatBudgetPosition('450', GIG_WITHOUT_BUDGET, 'en-US')).toBeUndefined();
  });
});

describe('price statistics', () => {
  test('compare prices as numbers', () => {
    expect(getPriceStatistics(['450', '1000', '90', '500'], 'USD')).toEqual({
      low: '90',
      median: '475',
      high: '1000',
    });
  });

  test('the summary counts the prices against the budget', () => {
    expect(formatPriceSummary(['380', '450', '520', '650', '880'], GIG, 'en-US')).toBe(
      '5 prices: low $380, median $520, high $880. Budget $400 – $700: 1 under, 3 within, 1 over.',
    );
  });

  test('the summary says when there is no budget', () => {
    expect(formatPriceSummary(['100', '200'], GIG_WITHOUT_BUDGET, 'en-US')).toBe(
      '2 prices: low $100, median $150, high $200. No budget yet.',
    );
  });
});

describe('createPricePlot', () => {
  test('scales the prices and the budget to one axis', () => {
    expect(createPricePlot(['800', '300', '550'], GIG)).toMatchObject({
      budget: { startOffset: 20, endOffset: 80 },
      dots: [
        { offset: 0, isOverBudget: false },
        { offset: 50, isOverBudget: false },
        { offset: 100, isOverBudget: true },
      ],
    });
  });

  test('the axis includes a budget that is wider than the prices', () => {
    expect(createPricePlot(['475', '550'], GIG)).toMatchObject({
      budget: { startOffset: 0, endOffset: 100 },
      dots: [{ offset: 25 }, { offset: 50 }],
    });
  });

  test('equal prices without a budget share one centered dot', () => {
    expect(createPricePlot(['450', '450'], GIG_WITHOUT_BUDGET)).toMatchObject({
      budget: undefined,
      dots: [{ offset: 50 }],
    });
  });

  test('5,000 distinct prices produce at most 42 dots', () => {
    const prices = Array.from({ length: 5000 }, (_, index) => String(index));

    expect(createPricePlot(prices, GIG).dots.length).toBeLessThanOrEqual(42);
  });
});
