// Writes drizzle-kit's SQL files as one JSON module, which Metro and Jest import without a plugin.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/lib/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
const statementsByMigration = migrations.map((migration) => migration.sql);

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
