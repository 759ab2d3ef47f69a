import { readPitchText } from '../../../src/rules/pitchText';

const FORMAT = { locale: 'en-US', currency: 'USD' };

test.each([
  ['Bid: 375', '375'],
  ['Bid: $375\nI can do it for $375.', '375'],
  ['I bill in USD. 3 concepts for $450.', '450'],
  ['hi can do 250$ 3days', '250'],
  ['Option 1 - $450', '450'],
  ['$450 - 3 concepts', '450'],
  ['$450 100% original work', '450'],
  ['Design $600\nBuild $1,800\nTotal: $2,400', '2400'],
  ['20 hours at $45/hr = $900', '900'],
  ['I see your budget is $1,000. I can deliver it for $850.', '850'],
  ["Normally I'd charge $900, but I can do $700.", '700'],
  ['$100K+ earned. I propose $2,750.', '2750'],
  ['$480 for the logo. Cards are an extra $90.', '480'],
  ['I know PHP 8. Fixed price $1,600.', '1600'],
  ['I can do it for $480, does that work?', '480'],
  ['The migration is $220. Ready in 2 days.', '220'],
])('the price in %j is %s', (text, expected) => {
  expect(readPitchText(text, FORMAT).price).toBe(expected);
});

test.each([
  ['EUR', 'Our offer is 1.250 €', '1250'],
  ['EUR', '1 800,50 euros', '1800.5'],
  ['INR', 'I will do this in Rs. 15,000/- only', '15000'],
  ['INR', 'Cost will be 1.5 lakh rupees', '150000'],
  ['CHF', "CHF 2'400.- for the brochure", '2400'],
  ['ZAR', 'R 4 500 for the job', '4500'],
  ['BRL', 'R$ 2.500,00', '2500'],
  ['CAD', 'My fee is $450', '450'],
  ['EGP', 'Price: ٤٥٠ EGP', '450'],
])('for a gig in %s the price in %j is %s', (currency, text, expected) => {
  expect(readPitchText(text, { locale: 'en-US', currency }).price).toBe(expected);
});

test.each([
  ['My day rate is $350', 'per day'],
  ['Management is $800/month', 'recurring'],
  ['I charge $0.12 per word', 'each'],
  ["I'd do them at $12 a photo", 'each'],
  ['I charge $30 m²', 'each'],
  ['I take a $100 deposit', 'deposit'],
  ['$150 deposit then $350', 'part payment'],
  ['I can work within your $500 budget', 'budget'],
  ['A similar site came in at $3,200', 'past work'],
  ["I can't do it for $300", 'comparison'],
  ['I can offer $50 off', 'discount'],
  ['Rush delivery adds $150', 'extra'],
  ['Labour is $300 and parts will be about $85', 'line item'],
  ['Logos start at $250', 'minimum'],
  ['It could cost up to $900', 'maximum'],
])('labels the last amount in %j as "%s" instead of filling the price', (text, label) => {
  const { price, otherAmounts } = readPitchText(text, FORMAT);
  expect({ price, label: otherAmounts.at(-1)?.label }).toEqual({ price: undefined, label });
});

test.each([
  ['alternatives', 'Basic: $150\nPremium: $550'],
  ['two parts of equal price', 'I can do the logo for $300 and the boards for $300.'],
  ['a list of parts of equal price', 'Logo: $300\nMenu boards: $300'],
  ['a correction', 'My price is $600. Sorry, I meant 550.'],
  ['a question', 'Could you do it for $300?'],
  ['a deferred quote', "A visit is $75 flat, and I'll quote the repair after that."],
  ['an amount that is not worded as an offer', 'Most of my clients spend about $1,000.'],
  ['an ambiguous space', 'Price $450 300 dpi'],
  ['another dollar currency', 'It would be CAD $1,100'],
  ['a currency that is stated separately', 'Total: $700. All prices are in AUD.'],
  ['an amount above the limit', 'Price: $1,000,000,000,000'],
])('leaves the price blank for %s', (_description, text) => {
  expect(readPitchText(text, FORMAT).price).toBeUndefined();
});

test('applies the currency and multiplier of a range to both bounds', () => {
  expect(readPitchText('Probably $2-3k', FORMAT).otherAmounts).toEqual([
    { amount: '2000' },
    { amount: '3000' },
  ]);
});
