import { z } from 'zod';

import { MAX_REGISTRATION_LENGTH, MAX_VEHICLE_LABEL_LENGTH } from '@/config/limits';
import { FUEL_TYPES, VEHICLE_KINDS, type VehicleRecord } from '@/lib/database/schema/vehicles';

import type { VehicleInput } from './queries';

/** Any format is accepted, because a vehicle kept overseas may have a foreign plate. */
function normalizeRegistration(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toUpperCase();
}

export const vehicleSchema = z
  .object({
    label: z
      .string()
      .trim()
      .min(1, 'Enter a name for this vehicle')
      .max(MAX_VEHICLE_LABEL_LENGTH, `Use ${MAX_VEHICLE_LABEL_LENGTH} characters or fewer`),
    kind: z.enum(VEHICLE_KINDS),
    registration: z.string().overwrite(normalizeRegistration),
    fuelType: z.enum(FUEL_TYPES),
  })
  .refine(({ kind, registration }) => kind === 'bicycle' || registration !== '', {
    path: ['registration'],
    error: 'Enter the registration for your mileage log',
  })
  .refine(
    ({ kind, registration }) =>
      kind === 'bicycle' || registration.length <= MAX_REGISTRATION_LENGTH,
    {
      path: ['registration'],
      error: `Use ${MAX_REGISTRATION_LENGTH} characters or fewer`,
    },
  )
  .transform((vehicle): VehicleInput =>
    vehicle.kind === 'bicycle' ? { ...vehicle, registration: null, fuelType: null } : vehicle,
  );

export type VehicleFormValues = z.input<typeof vehicleSchema>;

export function toVehicleFormValues(vehicle: VehicleRecord | undefined): VehicleFormValues {
  return {
    label: vehicle?.label ?? '',
    kind: vehicle?.kind ?? 'carOrVan',
    registration: vehicle?.registration ?? '',
    fuelType: vehicle?.fuelType ?? 'petrol',
  };
}
