import { deleteEvent } from '@/features/events/mutations';
import { buildJourney } from '@dev/seed/factories';
import { buildMileageSeed } from '@test/mileage';
import { createTestServices } from '@test/services';

import { createJourneys, saveOtherPayments, updateJourneyStatus } from './mutations';
import { getTaxYearSummary, listJourneysInTaxYear } from './queries';

it('keeps a journey when its event is deleted', async () => {
  const services = await createTestServices(buildMileageSeed([{ id: 'linked', eventId: 'event' }]));

  await deleteEvent(services, 'event');

  expect(await listJourneysInTaxYear(services.database, '2026-27')).toMatchObject([
    { id: 'linked', eventId: null },
  ]);
});

it('keeps the order of journeys that are created together', async () => {
  const services = await createTestServices(buildMileageSeed());
  services.generateId = jest.fn().mockReturnValueOnce('z').mockReturnValueOnce('a');
  const inputs = ['Outward', 'Return'].map((purpose) =>
    buildJourney({ vehicleId: 'car', purpose }),
  );

  await createJourneys(services, inputs);

  expect(await listJourneysInTaxYear(services.database, '2026-27')).toMatchObject([
    { purpose: 'Outward' },
    { purpose: 'Return' },
  ]);
});

it('does not change a journey that has already left fromStatus', async () => {
  const { database } = await createTestServices(
    buildMileageSeed([{ id: 'draft' }, { id: 'paid', status: 'paid' }]),
  );
  const selection = { ids: ['draft', 'paid'] };

  const updatedIds = await updateJourneyStatus(database, {
    selection,
    fromStatus: 'draft',
    toStatus: 'submitted',
  });

  expect(updatedIds).toEqual(['draft']);
});

it('replaces the other payments of one tax year only', async () => {
  const { database } = await createTestServices({
    taxYearPayments: [
      { taxYear: '2025-26', otherPaymentsPence: 100 },
      { taxYear: '2026-27', otherPaymentsPence: 200 },
    ],
  });

  await saveOtherPayments(database, { taxYear: '2026-27', otherPaymentsPence: 300 });

  expect(await getTaxYearSummary(database, '2025-26')).toMatchObject({ otherPaymentsPence: 100 });
  expect(await getTaxYearSummary(database, '2026-27')).toMatchObject({ otherPaymentsPence: 300 });
});
