import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { formatDistance, formatMileCount, formatMilesAsDecimal, parseMiles } from './distance';

it.each([
  [1, '0.1 mi'],
  [32_140, '3,214.0 mi'],
])('formats %i tenths for a list as %s', (distance, expected) => {
  expect(formatDistance(distance)).toBe(expected);
});

it.each([
  [10, '1 mile'],
  [125, '12.5 miles'],
  [100_000, '10,000 miles'],
])('formats %i tenths for a sentence as %s', (distance, expected) => {
  expect(formatMileCount(distance)).toBe(expected);
});

it('parses every formatted distance back to its value', () => {
  fc.assert(
    fc.property(
      fc.nat(200_000),
      (distance) => parseMiles(formatMilesAsDecimal(distance)) === distance,
    ),
    PROPERTY_OPTIONS,
  );
});
