import { sql } from 'drizzle-orm';

import { createTestServices } from '@test/services';

import { runWithoutIndexes } from './run-without-indexes';

function readSchema(database) {
  return database.values(sql`select name, sql from sqlite_schema order by name`);
}

it('leaves the schema unchanged', async () => {
  const { database } = await createTestServices();
  const expectedSchema = await readSchema(database);

  await database.runTransaction((transaction) => runWithoutIndexes(transaction, jest.fn()));

  expect(await readSchema(database)).toEqual(expectedSchema);
});

it('leaves the schema unchanged when the write fails', async () => {
  const { database } = await createTestServices();
  const expectedSchema = await readSchema(database);
  const writeRows = jest.fn().mockRejectedValue(new Error('Disk full'));

  const result = database.runTransaction((transaction) =>
    runWithoutIndexes(transaction, writeRows),
  );

  await expect(result).rejects.toThrow('Disk full');
  expect(await readSchema(database)).toEqual(expectedSchema);
});
