import { TODAY } from '@test/fixed-clock';

import { formatDateRange, formatRelativeDate } from './date-format';

it.each([
  ['2027-01-05', '2027-01-05', '5 Jan'],
  ['2027-01-05', '2027-01-14', '5–14 Jan'],
  ['2026-11-30', '2026-12-04', '30 Nov–4 Dec 2026'],
  ['2026-12-30', '2027-01-04', '30 Dec 2026–4 Jan 2027'],
])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-05', '5 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
});
