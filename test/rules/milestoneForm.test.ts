import {
  createMilestoneFormValues,
  getDueDateWarning,
  parseMilestoneForm,
} from '../../src/rules/forms/milestoneForm';

const FORMAT = { locale: 'de-DE', currency: 'EUR' };

test('an untouched form parses to its fields', () => {
  const fields = { title: 'First draft', amount: '1200.5', dueDate: '2027-01-15' };
  expect(parseMilestoneForm(createMilestoneFormValues(fields, FORMAT), FORMAT)).toEqual({
    ok: true,
    value: fields,
  });
});

test('a blank form has an error for each field', () => {
  expect(parseMilestoneForm(createMilestoneFormValues(undefined, FORMAT), FORMAT).errors).toEqual({
    title: 'Enter a title.',
    amount: 'Enter an amount.',
    dueDate: 'Choose a due date.',
  });
});

test.each([
  ['2027-01-23', '2027-01-22', 'This is after the deadline.'],
  ['2027-01-22', '2027-01-22', undefined],
  ['2027-01-23', '', undefined],
  ['', '2027-01-22', undefined],
])('the due date %j with the deadline %j has the warning %j', (dueDate, deadline, expected) => {
  expect(getDueDateWarning(dueDate, deadline)).toBe(expected);
});
