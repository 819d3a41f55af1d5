import { events } from '@/lib/database/schema/events';
import { buildEvent } from '@dev/seed/factories';
import { NOW, TODAY } from '@test/fixed-clock';
import { createTestServices } from '@test/services';

import { installBuiltInRates } from './built-in-rates';
import {
  getRateCatalog,
  getRateTableSummary,
  listUserCountryCodes,
  replaceRateTable,
} from './queries';
import { findDailyRate } from './rate-lookup';

const BUILT_IN_SUMMARY = { version: '2027-01', isBuiltIn: true, countryCount: 152 };

const CUSTOM_RATE = { countryCode: 'DE', dailyRatePence: 6000, updatedAt: NOW };

function buildGermanRate(effectiveFrom: string, dailyRatePence: number) {
  return {
    countryCode: 'DE',
    countryName: 'Germany',
    rateLabel: 'imported',
    referenceCity: null,
    effectiveFrom,
    dailyRatePence,
  };
}

const IMPORTED_TABLE = {
  version: 'unit',
  isBuiltIn: false,
  rates: [buildGermanRate('2026-04-01', 4000), buildGermanRate('2027-04-01', 4500)],
};

async function createDatabaseWithRates(seed = {}) {
  const { database } = await createTestServices(seed);
  await installBuiltInRates(database);

  return database;
}

describe('rate lookup', () => {
  it.each([
    ['GB', 3000, 'jsp752'],
    ['DE', 5400, 'estimate'],
  ])('finds the built-in rate for %s', async (countryCode, dailyRatePence, rateLabel) => {
    const catalog = await getRateCatalog(await createDatabaseWithRates());

    expect(findDailyRate(catalog, countryCode, TODAY)).toMatchObject({ dailyRatePence, rateLabel });
  });

  it('finds no rate for a country outside the table', async () => {
    const catalog = await getRateCatalog(await createDatabaseWithRates());

    expect(findDailyRate(catalog, 'TR', TODAY)).toBeUndefined();
  });

  it('prefers a custom rate to the table', async () => {
    const catalog = await getRateCatalog(
      await createDatabaseWithRates({ customRates: [CUSTOM_RATE] }),
    );

    expect(findDailyRate(catalog, 'DE', TODAY)).toEqual({
      dailyRatePence: 6000,
      rateLabel: 'manual',
    });
  });

  it.each([
    ['2026-03-31', undefined],
    ['2027-03-31', 4000],
    ['2027-04-01', 4500],
  ])('uses the rate in force on %s', async (date, expectedPence) => {
    const database = await createDatabaseWithRates();
    await replaceRateTable(database, IMPORTED_TABLE);

    const catalog = await getRateCatalog(database);

    expect(findDailyRate(catalog, 'DE', date)?.dailyRatePence).toBe(expectedPence);
  });

  it('lists the UK, event countries and custom rate countries as the user’s own', async () => {
    const database = await createDatabaseWithRates({
      events: [buildEvent({ countryCode: 'NO' })],
      customRates: [CUSTOM_RATE],
    });

    expect(await listUserCountryCodes(database)).toEqual(['GB', 'NO', 'DE']);
  });
});

describe('replaceRateTable', () => {
  it('keeps custom rates', async () => {
    const database = await createDatabaseWithRates({ customRates: [CUSTOM_RATE] });

    await replaceRateTable(database, IMPORTED_TABLE);

    expect((await getRateCatalog(database)).customRates).toEqual([CUSTOM_RATE]);
  });

  it('leaves each event’s rate unchanged', async () => {
    const event = buildEvent();
    const database = await createDatabaseWithRates({ events: [event] });

    await replaceRateTable(database, IMPORTED_TABLE);

    expect(await database.select().from(events)).toEqual([event]);
  });

  it('keeps the previous table when a write fails', async () => {
    const database = await createDatabaseWithRates();
    database.failStatements('insert into "rate_table_info"');

    await expect(replaceRateTable(database, IMPORTED_TABLE)).rejects.toThrow();

    expect(await getRateTableSummary(database)).toEqual(BUILT_IN_SUMMARY);
  });
});

describe('installBuiltInRates', () => {
  it('replaces the built-in table of an earlier release', async () => {
    const database = await createDatabaseWithRates();
    await replaceRateTable(database, { ...IMPORTED_TABLE, isBuiltIn: true });

    await installBuiltInRates(database);

    expect(await getRateTableSummary(database)).toEqual(BUILT_IN_SUMMARY);
  });

  it('keeps an imported table', async () => {
    const database = await createDatabaseWithRates();
    await replaceRateTable(database, IMPORTED_TABLE);

    await installBuiltInRates(database);

    expect(await getRateTableSummary(database)).toEqual({
      version: 'unit',
      isBuiltIn: false,
      countryCount: 1,
    });
  });
});
