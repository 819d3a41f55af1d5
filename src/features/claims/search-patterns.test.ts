import { buildClaim, buildEvent } from '@dev/seed/factories';
import { TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import { listClaims } from './queries';

const SEED = {
  events: [buildEvent({ id: 'event', name: 'Ex Tromsø' })],
  claims: [
    buildClaim({ id: 'hotel', description: 'Hotel, 3 nights', eventId: 'event' }),
    buildClaim({ id: 'cafe', description: 'Café Étoile' }),
    buildClaim({ id: 'mess', description: 'Sergeants’ mess' }),
    buildClaim({ id: 'symbols', description: '10% off_peak [a*b?] ^\\' }),
    buildClaim({ id: 'blank', description: '', category: 'travel' }),
  ],
};

it.each([
  ['  HOTEL ', ['hotel']],
  ['tromso', ['hotel']],
  ['TROMSØ nights', ['hotel']],
  ['tromso cafe', []],
  ['étoile', ['cafe']],
  ["sergeants'", ['mess']],
  ['travel', ['blank']],
  ['%', ['symbols']],
  ['_', ['symbols']],
  ['*', ['symbols']],
  ['?', ['symbols']],
  ['[a*b?]', ['symbols']],
  ['^\\', ['symbols']],
  ["' or 1=1 --", []],
])('matches searchText=%p to %j', async (searchText, expectedIds) => {
  const { database } = await createTestServices(SEED);
  const criteria = { filter: 'all', searchText, today: TODAY } as const;

  const rows = await listClaims(database, criteria, { limit: 30, offset: 0 });

  expect(rows.map((row) => row.id)).toEqual(expectedIds);
});
