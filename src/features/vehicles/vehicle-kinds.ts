import type { VehicleKind } from '@/lib/database/schema/vehicles';

export const VEHICLE_KIND_LABELS: Record<VehicleKind, string> = {
  carOrVan: 'Car or van',
  motorcycle: 'Motorcycle',
  bicycle: 'Bicycle',
};
