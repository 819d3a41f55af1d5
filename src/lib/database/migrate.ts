import { sql } from 'drizzle-orm';

import { UserError } from '../user-error';
import type { Database } from './database';
import bundledMigrations from './migrations/statements.json';

async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.values<[number]>(sql`PRAGMA user_version`);
  return row?.[0] ?? 0;
}

/** Configures the connection, then applies each pending migration in its own transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new UserError(
      `schemaVersion=${schemaVersion} exceeds supportedVersion=${migrations.length}`,
      {
        userMessage: 'Your records were saved by a newer Daysack. Update the app, then try again.',
      },
    );
  }

  await database.run(sql`PRAGMA journal_mode = WAL`);

  // At most 32 MB. With the default 2 MB, a restore reads and writes each index page many times.
  await database.run(sql`PRAGMA cache_size = -32000`);

  // A migration can rebuild a table. With foreign keys on, dropping the old one deletes child rows.
  await database.run(sql`PRAGMA foreign_keys = OFF`);

  for (const [index, statements] of migrations.slice(schemaVersion).entries()) {
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) {
        await transaction.run(sql.raw(statement));
      }
      await transaction.run(sql.raw(`PRAGMA user_version = ${schemaVersion + index + 1}`));
    });
  }

  await database.run(sql`PRAGMA foreign_keys = ON`);
}
