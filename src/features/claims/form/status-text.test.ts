import { TODAY } from '@test/fixed-clock';

import { describeStatus, listStatusOptions } from './status-text';

it.each([
  ['draft', ['draft', 'submitted', 'paid']],
  ['submitted', ['submitted', 'paid']],
  ['paid', ['paid']],
])('offers no status before %s', (status, expectedStatuses) => {
  expect(listStatusOptions(status).map((option) => option.value)).toEqual(expectedStatuses);
});

it.each([
  ['2027-01-08', 'Submit by 8 Apr'],
  ['2026-10-16', 'Submit by 14 Jan · due in 6 days'],
  ['2026-10-10', 'Submit by 8 Jan · due today'],
  ['2026-10-09', 'Overdue · was due on 7 Jan'],
])('describes a draft dated %s as "%s"', (date, expectedText) => {
  const { text } = describeStatus({ status: 'draft', date, stamps: null, today: TODAY });

  expect(text).toBe(expectedText);
});

it('dates a step that has no stamp yet as today', () => {
  const stamps = { submittedAt: '2026-12-30T12:00:00.000Z', paidAt: null };

  const { text } = describeStatus({ status: 'paid', date: '2026-12-01', stamps, today: TODAY });

  expect(text).toBe('Submitted 30 Dec 2026 · Paid today');
});
