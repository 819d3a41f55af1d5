import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { addCalendarDays, countDaysBetween, getLocalDate } from './calendar-date';

const DAY_MS = 86_400_000;

const epochDayArbitrary = fc.integer({ min: 15_000, max: 30_000 });

function formatEpochDay(epochDay: number) {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

it('adds days as UTC arithmetic does', () => {
  fc.assert(
    fc.property(epochDayArbitrary, fc.integer({ min: -1100, max: 1100 }), (epochDay, dayCount) => {
      expect(addCalendarDays(formatEpochDay(epochDay), dayCount)).toBe(
        formatEpochDay(epochDay + dayCount),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('counts days as UTC arithmetic does', () => {
  fc.assert(
    fc.property(epochDayArbitrary, epochDayArbitrary, (startDay, endDay) => {
      expect(countDaysBetween(formatEpochDay(startDay), formatEpochDay(endDay))).toBe(
        endDay - startDay,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('reads 00:30 British Summer Time as the local date, not the UTC date', () => {
  expect(getLocalDate(new Date('2026-04-05T23:30:00Z'))).toBe('2026-04-06');
});
