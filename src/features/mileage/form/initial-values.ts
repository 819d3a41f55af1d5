import { DEFAULT_MMA_PENCE_PER_100_MILES } from '@/config/mma';
import type { CalendarDate } from '@/lib/calendar-date';
import type { JourneyRecord } from '@/lib/database/schema/journeys';
import type { VehicleRecord } from '@/lib/database/schema/vehicles';

import type { JourneyFormData } from './hooks';
import type { JourneyFormValues } from './journey-schema';
import { reverseRoute } from './known-routes';
import { formatMilesAsDecimal } from '../distance';
import { formatMmaRate } from '../mma';

/** With a source journey, `create` repeats it and `createReturn` reverses it. */
export type JourneyFormMode = 'create' | 'createReturn' | 'edit';

export function formatDefaultMmaRate(vehicle: VehicleRecord | undefined): string {
  return formatMmaRate(DEFAULT_MMA_PENCE_PER_100_MILES[vehicle?.kind ?? 'carOrVan']);
}

function toFormValues(journey: JourneyRecord): JourneyFormValues {
  return {
    date: journey.date,
    purpose: journey.purpose,
    fromLocation: journey.fromLocation,
    startPostcode: journey.startPostcode ?? '',
    toLocation: journey.toLocation,
    endPostcode: journey.endPostcode ?? '',
    miles: formatMilesAsDecimal(journey.distanceTenthsOfMile),
    vehicleId: journey.vehicleId,
    mmaRate: formatMmaRate(journey.mmaPencePer100Miles),
    returnDate: null,
    eventId: journey.eventId,
    status: journey.status,
  };
}

function createBlankValues(
  { vehicles, history }: JourneyFormData,
  defaultDate: CalendarDate,
): JourneyFormValues {
  const vehicle = vehicles.find(({ id }) => id === history.lastVehicleId) ?? vehicles[0];

  return {
    date: defaultDate,
    purpose: '',
    fromLocation: '',
    startPostcode: '',
    toLocation: '',
    endPostcode: '',
    miles: '',
    vehicleId: vehicle?.id ?? '',
    mmaRate: formatDefaultMmaRate(vehicle),
    returnDate: null,
    eventId: null,
    status: 'draft',
  };
}

export function getInitialValues(
  mode: JourneyFormMode,
  data: JourneyFormData,
  defaultDate: CalendarDate,
): JourneyFormValues {
  const { journey } = data;
  if (journey === undefined) {
    return createBlankValues(data, defaultDate);
  }

  switch (mode) {
    case 'create':
      return toFormValues({ ...journey, date: defaultDate, eventId: null, status: 'draft' });
    case 'createReturn':
      return toFormValues({ ...reverseRoute(journey), status: 'draft' });
    case 'edit':
      return toFormValues(journey);
  }
}
