import { formatRecordCounts } from './record-counts';

const ZERO_COUNTS = { events: 0, claims: 0, receipts: 0, journeys: 0, vehicles: 0, customRates: 0 };

it.each([
  [{}, null],
  [{ claims: 1 }, '1\u00A0claim'],
  [{ events: 2, vehicles: 1 }, '2\u00A0events and 1\u00A0vehicle'],
  [
    { events: 1, claims: 20000, customRates: 3 },
    '1\u00A0event, 20,000\u00A0claims and 3\u00A0rates',
  ],
])('formats %j as %j', (counts, expected) => {
  expect(formatRecordCounts({ ...ZERO_COUNTS, ...counts })).toBe(expected);
});
