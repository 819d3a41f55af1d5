import { countDistinct, desc, eq, max } from 'drizzle-orm';

import type { Database, QueryRunner } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { events } from '@/lib/database/schema/events';
import {
  allowanceRates,
  type CustomRateRecord,
  customRates,
  rateTableInfo,
} from '@/lib/database/schema/rates';

import { UK_COUNTRY_CODE } from './countries';
import type { RateCatalog } from './rate-lookup';
import type { RateTable } from './rate-table';

const RECENT_EVENT_COUNTRY_COUNT = 5;

type RateTableInfo = { version: string; isBuiltIn: boolean };

export type RateTableSummary = RateTableInfo & { countryCount: number };

export async function getRateCatalog(runner: QueryRunner): Promise<RateCatalog> {
  return {
    tableRates: await runner
      .select()
      .from(allowanceRates)
      .orderBy(desc(allowanceRates.effectiveFrom)),
    customRates: await runner.select().from(customRates),
  };
}

export function findRateTableInfo(runner: QueryRunner): Promise<RateTableInfo | undefined> {
  return runner
    .select({ version: rateTableInfo.version, isBuiltIn: rateTableInfo.isBuiltIn })
    .from(rateTableInfo)
    .get();
}

export async function getRateTableSummary(runner: QueryRunner): Promise<RateTableSummary> {
  const info = await findRateTableInfo(runner);
  const counts = await runner
    .select({ countryCount: countDistinct(allowanceRates.countryCode) })
    .from(allowanceRates)
    .get();
  if (!info || !counts) {
    throw new Error('rate_table_info has no row: installBuiltInRates has not run');
  }

  return { ...info, ...counts };
}

/** The UK, the countries of the latest events, and the countries that have a custom rate. */
export async function listUserCountryCodes(runner: QueryRunner): Promise<string[]> {
  const eventRows = await runner
    .select({ countryCode: events.countryCode })
    .from(events)
    .groupBy(events.countryCode)
    .orderBy(desc(max(events.endDate)))
    .limit(RECENT_EVENT_COUNTRY_COUNT);
  const customRateRows = await runner
    .select()
    .from(customRates)
    .orderBy(desc(customRates.updatedAt));
  const countryCodes = [...eventRows, ...customRateRows].map((row) => row.countryCode);

  return [...new Set([UK_COUNTRY_CODE, ...countryCodes])];
}

export function replaceRateTable(
  database: Database,
  { version, rates, isBuiltIn }: RateTable & RateTableInfo,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(allowanceRates);
    await transaction.delete(rateTableInfo);
    await insertRows(transaction, allowanceRates, rates);
    await transaction.insert(rateTableInfo).values({ id: 1, version, isBuiltIn });
  });
}

export async function saveCustomRate(
  runner: QueryRunner,
  customRate: CustomRateRecord,
): Promise<void> {
  await runner
    .insert(customRates)
    .values(customRate)
    .onConflictDoUpdate({ target: customRates.countryCode, set: customRate });
}

export async function deleteCustomRate(runner: QueryRunner, countryCode: string): Promise<void> {
  await runner.delete(customRates).where(eq(customRates.countryCode, countryCode));
}
