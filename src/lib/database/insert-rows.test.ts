import { buildClaim } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { insertRows } from './insert-rows';
import { claims } from './schema/claims';

it.each([`'); drop table claims; --`, '{"a":1}', '007', 'Mönchengladbach 🍺'])(
  'stores %j as text in a bulk insert',
  async (description) => {
    const { database } = await createTestServices();
    const claim = buildClaim({ description });

    await insertRows(database, claims, [claim]);

    expect(await database.select().from(claims)).toEqual([claim]);
  },
);

it.each([
  { amountPence: 0 },
  { amountPence: 10000001 },
  { amountPence: 12.5 },
  { date: '8 Jan' },
  { status: 'lost' },
  { eventId: 'missing' },
])('refuses a claim with %j', async (overrides) => {
  const { database } = await createTestServices();

  await expect(insertRows(database, claims, [buildClaim(overrides)])).rejects.toHaveProperty(
    'cause.code',
    expect.stringMatching(/^SQLITE_CONSTRAINT/),
  );
});
