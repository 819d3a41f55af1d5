import { buildClaim } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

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
