import { buildEvent, buildJourney, buildVehicle } from '@dev/seed/factories';
import { buildSampleSeed } from '@dev/seed/sample-seed';
import type { Seed } from '@dev/seed/seed';
import { TODAY } from '@test/fixed-clock';

const { events, vehicles, journeys } = buildSampleSeed(TODAY);

export const TYPICAL_SEED: Seed = { events, vehicles, journeys };

/** Relief on a car above the threshold, and a taxable excess on the other vehicle kinds. */
export const MIXED_SEED: Seed = {
  vehicles: [
    buildVehicle({ id: 'car' }),
    buildVehicle({
      id: 'motorcycle',
      label: 'Triumph',
      kind: 'motorcycle',
      registration: 'MC70 XYZ',
    }),
    buildVehicle({
      id: 'bicycle',
      label: 'Brompton',
      kind: 'bicycle',
      registration: null,
      fuelType: null,
    }),
    buildVehicle({ id: 'unused', label: 'Transit', registration: 'VN19 ABC', fuelType: 'diesel' }),
  ],
  journeys: [
    buildJourney({ vehicleId: 'car', distanceTenthsOfMile: 120_000, status: 'paid' }),
    buildJourney({
      id: 'paid',
      vehicleId: 'motorcycle',
      distanceTenthsOfMile: 125,
      status: 'paid',
    }),
    buildJourney({
      vehicleId: 'bicycle',
      distanceTenthsOfMile: 7000,
      mmaPencePer100Miles: 2200,
      status: 'paid',
    }),
  ],
  taxYearPayments: [{ taxYear: '2026-27', otherPaymentsPence: 24_000 }],
};

/** The longest text and the largest figures, which give only a taxable excess. */
export const MAXIMUM_SEED: Seed = {
  events: [
    buildEvent({
      id: 'event',
      name: 'Exercise Northern Lights multinational winter phase number 2',
    }),
  ],
  vehicles: [
    buildVehicle({
      id: 'car',
      label: 'Volkswagen Transporter Kombi Highline with the long roof box',
      registration: 'MG-WW 12345 ABC',
    }),
  ],
  journeys: [
    buildJourney({
      id: 'longest',
      vehicleId: 'car',
      eventId: 'event',
      fromLocation:
        'Defence School of Communications and Information Systems, Blandford Camp, Dorset',
      toLocation:
        'Joint Headquarters Rheindahlen, Mönchengladbach, Nordrhein-Westfalen, in Germany',
      purpose:
        'Multinational planning conference and equipment handover for the second phase of the exercise, as directed by the CO now',
      distanceTenthsOfMile: 200_000,
      mmaPencePer100Miles: 50_000,
      status: 'submitted',
    }),
  ],
  taxYearPayments: [{ taxYear: '2026-27', otherPaymentsPence: 10_000_000 }],
};
