import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@test/property';

import { calculateMmaPence, formatMmaRate, parseMmaRate } from './mma';

it.each([
  [125, 2500, 325],
  [124, 2500, 300],
  [4, 2500, 0],
  [20, 1875, 38],
  [440, 0, 0],
  [200_000, 50_000, 10_000_000],
])(
  'pays %i tenths of a mile at %i pence per 100 miles as %i pence',
  (distanceTenthsOfMile, mmaPencePer100Miles, expected) => {
    expect(calculateMmaPence({ distanceTenthsOfMile, mmaPencePer100Miles })).toBe(expected);
  },
);

it.each([
  [2500, '25p'],
  [1875, '18.75p'],
  [0, '0p'],
])('formats the rate %i as %s', (rate, expected) => {
  expect(formatMmaRate(rate)).toBe(expected);
});

it('parses every formatted rate back to its value', () => {
  fc.assert(
    fc.property(fc.nat(50_000), (rate) => parseMmaRate(formatMmaRate(rate)) === rate),
    PROPERTY_OPTIONS,
  );
});
