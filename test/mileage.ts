import { buildEvent, buildJourney, buildVehicle } from '@dev/seed/factories';
import type { Seed } from '@dev/seed/seed';

/** One event, a car and a motorcycle. Each journey uses the car unless it overrides vehicleId. */
export function buildMileageSeed(journeyOverrides: object[] = []): Seed {
  return {
    events: [buildEvent({ id: 'event' })],
    vehicles: [
      buildVehicle({ id: 'car' }),
      buildVehicle({ id: 'motorcycle', label: 'Triumph', kind: 'motorcycle' }),
    ],
    journeys: journeyOverrides.map((overrides) => buildJourney({ vehicleId: 'car', ...overrides })),
  };
}
