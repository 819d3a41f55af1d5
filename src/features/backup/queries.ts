import { sql } from 'drizzle-orm';

import { failPendingReadings } from '@/features/receipts/queries';
import type { Database, QueryRunner } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { runWithoutIndexes } from '@/lib/database/run-without-indexes';
import { readerSettings } from '@/lib/database/schema/reader-settings';

import type { RecordCounts } from './record-counts';
import { BACKUP_TABLES, type TableRows } from './tables';
import { TABLE_NAMES } from './tables-schema';

const { events, claims, receipts, journeys, vehicles, customRates } = BACKUP_TABLES;

export async function hasRecords(runner: QueryRunner): Promise<boolean> {
  const [row] = await runner.values<[number]>(
    sql`select exists (select 1 from ${events})
            or exists (select 1 from ${claims})
            or exists (select 1 from ${journeys})`,
  );

  return row?.[0] === 1;
}

export async function countStoredRecords(runner: QueryRunner): Promise<RecordCounts> {
  return {
    events: await runner.$count(events),
    claims: await runner.$count(claims),
    receipts: await runner.$count(receipts),
    journeys: await runner.$count(journeys),
    vehicles: await runner.$count(vehicles),
    customRates: await runner.$count(customRates),
  };
}

/** Reads in one transaction, so that every reference in the result resolves. */
export function readTables(database: Database): Promise<TableRows> {
  return database.runTransaction(async (transaction) => ({
    allowanceRates: await transaction.select().from(BACKUP_TABLES.allowanceRates),
    rateTableInfo: await transaction.select().from(BACKUP_TABLES.rateTableInfo),
    customRates: await transaction.select().from(customRates),
    events: await transaction.select().from(events),
    claims: await transaction.select().from(claims),
    receipts: await transaction.select().from(receipts),
    vehicles: await transaction.select().from(vehicles),
    journeys: await transaction.select().from(journeys),
    taxYearPayments: await transaction.select().from(BACKUP_TABLES.taxYearPayments),
  }));
}

/** Replaces every row and turns AI reading off, in one transaction. */
export function replaceTables(database: Database, tables: TableRows): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await runWithoutIndexes(transaction, async () => {
      for (const tableName of [...TABLE_NAMES].reverse()) {
        await transaction.delete(BACKUP_TABLES[tableName]);
      }
      for (const tableName of TABLE_NAMES) {
        await insertRows(transaction, BACKUP_TABLES[tableName], tables[tableName]);
      }
    });

    // A reading that was in progress at export never completes on this device.
    await failPendingReadings(transaction);
    await transaction.update(readerSettings).set({ aiEnabled: false, aiConsentAt: null });
  });
}
