import { readMigrationFiles } from 'drizzle-orm/migrator';

import { createTestDatabase } from '@test/database';

import { migrateDatabase } from './migrate';
import bundledMigrations from './migrations/statements.json';

const FIRST_MIGRATION = ['create table notes (text)'];
const SECOND_MIGRATION = [`insert into notes values ('second')`];

function listNotes(database) {
  return database.connection.prepare('select text from notes').pluck().all();
}

it('applies each migration once', async () => {
  const database = createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(listNotes(database)).toEqual(['second']);
});

it('applies no part of a migration that fails', async () => {
  const database = createTestDatabase();

  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, [...SECOND_MIGRATION, 'invalid sql']]),
  ).rejects.toThrow();

  expect(listNotes(database)).toEqual([]);
});

it('refuses a newer schema', async () => {
  const database = createTestDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(migrateDatabase(database, [FIRST_MIGRATION])).rejects.toThrow(
    'schemaVersion=2 exceeds supportedVersion=1',
  );
});

it('bundles every generated migration', () => {
  const generatedMigrations = readMigrationFiles({
    migrationsFolder: 'src/lib/database/migrations',
  });

  expect(bundledMigrations).toEqual(generatedMigrations.map((migration) => migration.sql));
});
