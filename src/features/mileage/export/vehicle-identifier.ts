import { VEHICLE_KIND_LABELS } from '@/features/vehicles/vehicle-kinds';

import type { JourneyWithVehicle } from '../queries';

/** The registration, or "Bicycle", so that a blank cell is not mistaken for an omission. */
export function getVehicleIdentifier({ vehicle }: JourneyWithVehicle): string {
  return vehicle.registration ?? VEHICLE_KIND_LABELS[vehicle.kind];
}
