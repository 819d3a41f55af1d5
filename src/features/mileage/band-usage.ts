import { CAR_THRESHOLD_TENTHS_OF_MILE } from '@/config/hmrc-mileage';
import { VEHICLE_KIND_LABELS } from '@/features/vehicles/vehicle-kinds';

import { formatMileCount } from './distance';
import type { TaxRelief } from './tax-relief';

type BandUsage = { distanceTenthsOfMile: number; firstBandText: string; secondBandText: string };

/** Returns null for a year whose journeys are all by motorcycle or bicycle, which have no band. */
export function describeBandUsage({ kinds, rates, journeyCount }: TaxRelief): BandUsage | null {
  const carRelief = kinds.find((kind) => kind.vehicleKind === 'carOrVan');
  const distanceTenthsOfMile = carRelief?.distanceTenthsOfMile ?? 0;
  if (distanceTenthsOfMile === 0 && journeyCount > 0) {
    return null;
  }

  const prefix = kinds.length > 1 ? `${VEHICLE_KIND_LABELS.carOrVan}: ` : '';
  const remainingTenthsOfMile = CAR_THRESHOLD_TENTHS_OF_MILE - distanceTenthsOfMile;
  if (remainingTenthsOfMile >= 0) {
    return {
      distanceTenthsOfMile,
      firstBandText: `${prefix}${formatMileCount(remainingTenthsOfMile)} left at ${rates.carOrVanPence}p`,
      secondBandText: `then ${rates.carOrVanAboveThresholdPence}p`,
    };
  }

  return {
    distanceTenthsOfMile,
    firstBandText: `${prefix}${formatMileCount(CAR_THRESHOLD_TENTHS_OF_MILE)} at ${rates.carOrVanPence}p`,
    secondBandText: `${formatMileCount(-remainingTenthsOfMile)} at ${rates.carOrVanAboveThresholdPence}p`,
  };
}
