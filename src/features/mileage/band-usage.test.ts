import { describeBandUsage } from './band-usage';
import { calculateTaxRelief } from './tax-relief';

function buildRelief(distanceByKind: Record<string, number>) {
  const journeys = Object.entries(distanceByKind).map(([vehicleKind, distanceTenthsOfMile]) => ({
    vehicleKind,
    distanceTenthsOfMile,
    mmaPencePer100Miles: 0,
  }));

  return calculateTaxRelief({ taxYear: '2026-27', journeys, otherPaymentsPence: 0 });
}

it.each([
  [{}, '10,000 miles left at 55p', 'then 25p'],
  [{ carOrVan: 32_140 }, '6,786 miles left at 55p', 'then 25p'],
  [{ carOrVan: 100_000 }, '0 miles left at 55p', 'then 25p'],
  [{ carOrVan: 100_005 }, '10,000 miles at 55p', '0.5 miles at 25p'],
  [{ carOrVan: 1000, bicycle: 5000 }, 'Car or van: 9,900 miles left at 55p', 'then 25p'],
])('describes %j as "%s", "%s"', (distanceByKind, firstBandText, secondBandText) => {
  const usage = describeBandUsage(buildRelief(distanceByKind));

  expect(usage).toMatchObject({ firstBandText, secondBandText });
});

it('has no band for a year of motorcycle journeys', () => {
  expect(describeBandUsage(buildRelief({ motorcycle: 1000 }))).toBeNull();
});
