import type { FUEL_TYPES } from '@/lib/database/schema/vehicles';

export const FUEL_TYPE_LABELS: Record<(typeof FUEL_TYPES)[number], string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
  other: 'Other fuel',
};
