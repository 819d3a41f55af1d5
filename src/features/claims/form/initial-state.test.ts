import { buildEvent } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { loadNewClaimState } from './initial-state';

const events = [
  buildEvent({ id: 'past', startDate: '2026-11-02', endDate: '2026-11-06' }),
  buildEvent({ id: 'current' }),
  buildEvent({ id: 'future', startDate: '2027-03-01', endDate: '2027-03-05' }),
];

it.each([
  [{}, 'current', '2027-01-08'],
  [{ eventId: 'past' }, 'past', '2026-11-06'],
  [{ eventId: 'future' }, 'future', '2027-03-01'],
  [{ eventId: 'past', date: '2026-11-03' }, 'past', '2026-11-03'],
  [{ date: '2026-12-25' }, null, '2026-12-25'],
  [{ eventId: 'deleted' }, null, '2027-01-08'],
  [{ date: '2027-02-30' }, 'current', '2027-01-08'],
])('opens %j with eventId=%s and date=%s', async (parameters, eventId, date) => {
  const services = await createTestServices({ events });

  const { values } = await loadNewClaimState(services, parameters);

  expect(values).toMatchObject({ eventId, date });
});
