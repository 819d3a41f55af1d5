import { getRetentionNotice } from './retention';

it.each([
  ['2027-01-05T12:00:00.000Z', '2027-01-08', '5 Jan 2029'],
  ['2025-01-08T12:00:00.000Z', '2027-01-08', '8 Jan 2027'],
  ['2024-02-29T12:00:00.000Z', '2025-01-01', '28 Feb 2026'],
])('keeps a receipt submitted at %s, on %s, until %s', (submittedAt, today, expectedDate) => {
  expect(getRetentionNotice(submittedAt, today)).toContain(`until ${expectedDate},`);
});

it.each([null, '2025-01-07T12:00:00.000Z'])('gives no notice for submittedAt=%s', (submittedAt) => {
  expect(getRetentionNotice(submittedAt, '2027-01-08')).toBeNull();
});
