import type { Database } from '@/lib/database/database';

import builtInRateFile from './data/allowance-rates.json';
import { findRateTableInfo, replaceRateTable } from './queries';
import { parseRateTable, type RateTable } from './rate-table';

export function getBuiltInRateTable(): RateTable {
  return parseRateTable(JSON.stringify(builtInRateFile));
}

function writeBuiltInTable(database: Database): Promise<void> {
  return replaceRateTable(database, { ...getBuiltInRateTable(), isBuiltIn: true });
}

/** Installs the bundled table on first launch and after an app update. An imported table is kept. */
export async function installBuiltInRates(database: Database): Promise<void> {
  const installed = await findRateTableInfo(database);

  if (!installed) {
    await writeBuiltInTable(database);
  } else if (installed.isBuiltIn && installed.version !== builtInRateFile.version) {
    // On a full disk the app starts with the previous table, and the next launch tries again.
    await Promise.allSettled([writeBuiltInTable(database)]);
  }
}
