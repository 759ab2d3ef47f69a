import { readDays } from '../../../src/rules/pitchText/days';

test.each([
  ['I require twenty-one days', 21],
  ['Give me a fortnight', 14],
  ['Ready in two weeks (14 days)', 14],
  ['It would take a week and a half', 11],
  ['Two and a half weeks', 18],
  ['Done in a couple of days', 2],
  ['Three to four weeks', 28],
  ['48 hour turnaround', 2],
  ['I could start in 2 days and wrap up in 9 days', 9],
  ['Delivery in 12 days, including 30 days of free support', 12],
  ['First draft in 4 days, final files in 10 days', 10],
  ["You mentioned 2 weeks, but it's 3 weeks", 21],
  ['I will write a 30-day content calendar in 4 days', 4],
  ['Design is 1 week. Build is 3 weeks. 4 weeks in total.', 28],
])('the delivery time in %j is %i days', (text, expected) => {
  expect(readDays(text).days).toBe(expected);
});

test.each([
  ['a start date', 'I can start in 2 days'],
  ['an absence', "I'm booked for the next 3 weeks"],
  ['experience', "I've been freelancing for 6 months"],
  ['a past result', 'One of my videos hit 2M views in 5 days'],
  ['a frequency', 'I can write 3 posts a week'],
  ['effort in hours', 'It will take 48 hours of work'],
  ['a response time', 'I will reply within 24 hours'],
  ['the validity of a quote', 'This is valid for 30 days'],
  ['payment terms', 'Payment is due within 14 days'],
  ['a question', 'Is the event 2 days or just one?'],
  ['phases', "It's 2 weeks of design and 2 weeks of build"],
  ['two phases of equal length', 'One week for design, one week for build.'],
  ['a lead time before the work', "There is a 3 week lead time, then it's 4 days to build"],
  ['alternatives', 'Basic is 3 days. Premium is 7 days.'],
  ['a list of alternatives', 'Delivery 7, 10 and 14 days respectively'],
  ['alternatives between slashes', 'Delivery in 7/10/14 days'],
  ['a fraction', 'Done in 1 1/2 weeks'],
  ['a decimal without its leading zero', 'It will take .5 weeks'],
  ['hundreds in words', 'I need one hundred twenty days'],
  ['a duration of something else', 'The paint needs 2 days to cure'],
  ['a duration above the limit', 'Done in 4,000 days'],
])('leaves the delivery time blank for %s', (_description, text) => {
  expect(readDays(text).days).toBeUndefined();
});
