import type { Database } from '@/lib/database/database';

import builtInRateFile from './data/allowance-rates.json';
import { findRateTableInfo, replaceRateTable } from './queries';
import { parseRateTable, type RateTable } from './rate-table';

export function getBuiltInRateTable(): RateTable {
  return parseRateTable(JSON.stringify(builtInRateFile));
}

/** Installs the bundled table on first launch and after an app update. An imported table is kept. */
export async function installBuiltInRates(database: Database): Promise<void> {
  const installed = await findRateTableInfo(database);

  if (!installed || (installed.isBuiltIn && installed.version !== builtInRateFile.version)) {
    await replaceRateTable(database, { ...getBuiltInRateTable(), isBuiltIn: true });
  }
}
