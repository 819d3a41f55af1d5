import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { getDeadlineState, getDueSoonRange, getSubmissionDeadline } from './submission-deadline';

const dayIndexArbitrary = fc.integer({ min: 0, max: 20_000 });

/** UTC arithmetic, independent of the date-fns code under test. */
function getDateAtIndex(dayIndex: number) {
  return new Date(Date.UTC(2000, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

it.each([
  ['2026-10-10', '2027-01-08'],
  ['2027-01-01', '2027-04-01'],
  ['2028-01-01', '2028-03-31'],
])('makes an expense of %s due on %s', (expenseDate, expected) => {
  expect(getSubmissionDeadline(expenseDate)).toBe(expected);
});

it.each([
  ['2026-12-25', 14, 'none'],
  ['2026-12-26', 13, 'dueSoon'],
  ['2027-01-08', 0, 'dueSoon'],
  ['2027-01-09', -1, 'overdue'],
])(
  'on %s, a draft due on 8 January has %i days and urgency=%s',
  (today, remainingDayCount, urgency) => {
    expect(getDeadlineState('2026-10-10', today)).toMatchObject({ remainingDayCount, urgency });
  },
);

it('puts the deadline 90 calendar days after any date', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, (dayIndex) => {
      expect(getSubmissionDeadline(getDateAtIndex(dayIndex))).toBe(getDateAtIndex(dayIndex + 90));
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives the due-soon range that matches each draft’s own urgency', () => {
  fc.assert(
    fc.property(dayIndexArbitrary, fc.integer({ min: 70, max: 100 }), (todayIndex, ageInDays) => {
      const today = getDateAtIndex(todayIndex);
      const expenseDate = getDateAtIndex(todayIndex - ageInDays);

      const { startDate, endDate } = getDueSoonRange(today);
      const { urgency } = getDeadlineState(expenseDate, today);

      expect(expenseDate < startDate).toBe(urgency === 'overdue');
      expect(expenseDate > endDate).toBe(urgency === 'none');
    }),
    PROPERTY_OPTIONS,
  );
});
