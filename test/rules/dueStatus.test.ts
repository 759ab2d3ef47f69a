/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { getDueStatus } from '../../src/rules/agreements/dueStatus';

declare function setTimeZone(timeZone: string): void;

// 23:30 on 17 March in New York, three days after the start of daylight saving time.
const NOW = '2027-03-18T03:30:00.000Z';

test.each([
  ['2027-03-14', 'overdue', '3 days overdue'],
  ['2027-03-16', 'overdue', '1 day overdue'],
  ['2027-03-17', 'soon', 'Due today'],
  ['2027-03-18', 'soon', 'Due tomorrow'],
  ['2027-03-19', 'later', 'Due Mar 19'],
  ['2028-01-05', 'later', 'Due Jan 5, 2028'],
])('%s is %s: %s', (dueDate, urgency, label) => {
  setTimeZone('America/New_York');

  expect(getDueStatus(dueDate, { now: NOW, locale: 'en-US' })).toEqual({ urgency, label });
});
