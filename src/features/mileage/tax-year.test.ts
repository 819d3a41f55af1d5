import fc from 'fast-check';

import { addCalendarDays } from '@/lib/calendar-date';
import { PROPERTY_OPTIONS } from '@test/property';

import {
  getReliefDeadline,
  getTaxYear,
  getTaxYearRange,
  listSelectableTaxYears,
  parseTaxYear,
} from './tax-year';

it.each([
  ['2025-04-05', '2024-25'],
  ['2025-04-06', '2025-26'],
  ['2024-02-29', '2023-24'],
  ['2024-12-31', '2024-25'],
  ['2099-06-01', '2099-00'],
])('puts %s in %s', (date, expected) => {
  expect(getTaxYear(date)).toBe(expected);
});

it('puts each date in the range of exactly one tax year', () => {
  const taxYears = Array.from({ length: 60 }, (_, index) => `${2010 + index}-${11 + index}`);
  const dayOffsetArbitrary = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.nat(365));

  fc.assert(
    fc.property(fc.integer({ min: 2011, max: 2068 }), dayOffsetArbitrary, (year, dayOffset) => {
      const date = addCalendarDays(`${year}-04-06`, dayOffset);

      const matchingTaxYears = taxYears.filter((taxYear) => {
        const { startDate, endDate } = getTaxYearRange(taxYear);
        return startDate <= date && date <= endDate;
      });

      expect(matchingTaxYears).toEqual([getTaxYear(date)]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('allows a claim until four years after the tax year ends', () => {
  expect(getReliefDeadline('2022-23')).toBe('2027-04-05');
});

it('lists the current year, the four before it and each additional year once', () => {
  const taxYears = listSelectableTaxYears('2027-01-08', ['2015-16', '2025-26', '2027-28']);

  expect(taxYears).toEqual([
    '2027-28',
    '2026-27',
    '2025-26',
    '2024-25',
    '2023-24',
    '2022-23',
    '2015-16',
  ]);
});

it.each([
  ['2024-25', '2024-25'],
  ['2011-12', '2011-12'],
  ['2010-11', null],
  ['2024-26', null],
  ['2024', null],
  [undefined, null],
])('parses the route parameter %p as %p', (text, expected) => {
  expect(parseTaxYear(text)).toBe(expected);
});
