import { listUnfinishedEvents } from '@/features/events/queries';
import { buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import { getNewClaimState, loadNewClaimState } from './initial-state';

const events = [
  buildEvent({ id: 'past', startDate: '2026-11-02', endDate: '2026-11-06' }),
  buildEvent({ id: 'current' }),
  buildEvent({ id: 'future', startDate: '2027-03-01', endDate: '2027-03-05' }),
];

it.each([
  [undefined, 'current', '2027-01-08'],
  ['past', 'past', '2026-11-06'],
  ['future', 'future', '2027-03-01'],
  ['deleted', null, '2027-01-08'],
])('opens from event %s with eventId=%s and date=%s', async (requestedEventId, eventId, date) => {
  const services = await createTestServices({ events });

  const { values } = await loadNewClaimState(services, requestedEventId);

  expect(values).toMatchObject({ eventId, date });
});

it.each([
  [undefined, 'current', '2027-01-08'],
  ['future', 'future', '2027-03-01'],
])(
  'opens from loaded event %s with eventId=%s and date=%s',
  async (requestedEventId, eventId, date) => {
    const services = await createTestServices({ events });
    const unfinishedEvents = await listUnfinishedEvents(services.database, TODAY);

    const { values } = getNewClaimState(services, unfinishedEvents, requestedEventId);

    expect(values).toMatchObject({ eventId, date });
  },
);
