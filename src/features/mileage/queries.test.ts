import { buildMileageSeed } from '@test/mileage';
import { createTestServices } from '@test/services';

import {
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
