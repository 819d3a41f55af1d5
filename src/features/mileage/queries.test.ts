import { deleteEvent } from '@/features/events/mutations';
import { buildJourney } from '@dev/seed/factories';
import { buildMileageSeed } from '@test/mileage';
import { createTestServices } from '@test/services';

import { createJourneys, saveOtherPayments, updateJourneyStatus } from './mutations';
import {
  getTaxYearSummary,
  listEventJourneys,
  listJourneyPage,
  listJourneysInTaxYear,
  listTaxYearsWithJourneys,
} from './queries';

function seedJourneys(overrides) {
  return createTestServices(buildMileageSeed(overrides));
}

function seedDates(dates: string[]) {
  return seedJourneys(dates.map((date) => ({ date })));
}

it('lists the journeys from 6 April to 5 April in date order', async () => {
  const { database } = await seedDates(['2025-04-06', '2025-04-05', '2024-04-06', '2024-04-05']);

  const journeys = await listJourneysInTaxYear(database, '2024-25');

  expect(journeys).toMatchObject([{ date: '2024-04-06' }, { date: '2025-04-05' }]);
});

it('pages journeys newest first', async () => {
  const { database } = await seedDates(['2026-05-01', '2026-08-01', '2026-06-01', '2026-07-01']);

  const journeys = await listJourneyPage(database, '2026-27', { limit: 2, offset: 1 });

  expect(journeys).toMatchObject([{ date: '2026-07-01' }, { date: '2026-06-01' }]);
});

it('lists each tax year that has a journey', async () => {
  const { database } = await seedDates(['2014-12-01', '2015-04-05', '2015-04-06', '2020-01-01']);

  expect(await listTaxYearsWithJourneys(database)).toEqual(['2014-15', '2015-16', '2019-20']);
});

it('lists only the journeys that are linked to an event', async () => {
  const { database } = await seedJourneys([{ id: 'linked', eventId: 'event' }, { id: 'unlinked' }]);

  expect(await listEventJourneys(database, 'event')).toMatchObject([{ id: 'linked' }]);
});

it('keeps a journey when its event is deleted', async () => {
  const services = await seedJourneys([{ id: 'linked', eventId: 'event' }]);

  await deleteEvent(services, 'event');

  expect(await listJourneysInTaxYear(services.database, '2026-27')).toMatchObject([
    { id: 'linked', eventId: null },
  ]);
});

it('keeps the order of journeys that are created together', async () => {
  const services = await seedJourneys([]);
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
  const { database } = await seedJourneys([{ id: 'draft' }, { id: 'paid', status: 'paid' }]);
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
