import { buildClaim } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { insertRows } from './insert-rows';
import { claims } from './schema/claims';

function runFailingTransaction(database) {
  return database.runTransaction(async (transaction) => {
    await transaction.insert(claims).values(buildClaim({ id: 'rolled-back' }));
    throw new Error('Injected failure');
  });
}

it('rolls back a transaction that throws', async () => {
  const { database } = await createTestServices();

  await expect(runFailingTransaction(database)).rejects.toThrow();

  expect(await database.$count(claims)).toBe(0);
});

it('keeps a write made while another transaction rolls back', async () => {
  const { database } = await createTestServices();

  await Promise.allSettled([
    runFailingTransaction(database),
    database.insert(claims).values(buildClaim({ id: 'concurrent' })),
  ]);

  expect(await database.select({ id: claims.id }).from(claims)).toEqual([{ id: 'concurrent' }]);
});

it('reports the original error when the rollback also fails', async () => {
  const { database } = await createTestServices();
  database.failStatements('ROLLBACK');

  await expect(runFailingTransaction(database)).rejects.toThrow(/^Injected failure$/);
});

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
