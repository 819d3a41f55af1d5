import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import CarFront from 'lucide-react-native/icons/car-front';
import Motorbike from 'lucide-react-native/icons/motorbike';

import type { VehicleKind } from '@/lib/database/schema/vehicles';

export const VEHICLE_ICONS: Record<VehicleKind, LucideIcon> = {
  carOrVan: CarFront,
  motorcycle: Motorbike,
  bicycle: Bike,
};
