import { strToU8 } from 'fflate';

import { UserError } from '@/lib/user-error';
import { readManifest } from '@test/backup/archives';
import { createPopulatedServices, exportArchive } from '@test/backup/operations';
import { createTestServices } from '@test/services';

import { decodeManifest } from './manifest';
import { replaceTables } from './queries';
import { TABLE_NAMES } from './tables-schema';

/** Values on and beyond the boundary of every constraint in the schema. */
const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}],
  ...[-1, 0, 1, 1.5, 2, 50_001, 200_001, 10_000_001, 1e21],
  ...['', '\0', '\0a', 'a\0', 'unknown', '12.50'],
  ...['2027-02-29', '2027-1-8', '2027-01-04', '2027-01-15', '2030-01-03', '2030-01-04'],
  ...[1, 3, 16, 61, 81, 121].map((length) => 'A'.repeat(length)),
];

let archive: Uint8Array;

beforeAll(async () => {
  archive = await exportArchive(await createPopulatedServices());
});

function decodeEditedManifest(edit: (manifest) => unknown) {
  const manifest = readManifest(archive);
  manifest.tables.allowanceRates.splice(1);
  edit(manifest);

  return decodeManifest(strToU8(JSON.stringify(manifest)));
}

function decodeEditedRow(tableName: string, changes: object) {
  return decodeEditedManifest(({ tables }) => Object.assign(tables[tableName][0], changes));
}

/** Returns null when the edit is refused with a UserError. */
function tryDecodeEditedRow(tableName: string, changes: object) {
  try {
    return decodeEditedRow(tableName, changes);
  } catch (error) {
    if (error instanceof UserError) {
      return null;
    }
    throw error;
  }
}

function matchUserMessage(text: string) {
  return expect.objectContaining({ userMessage: expect.stringContaining(text) });
}

it.each([
  [{ version: 2, tables: 'another layout' }, 'made by a newer Daysack. Update the app'],
  [{ format: 'another-app' }, 'isn’t a Daysack backup'],
  [{ exportedAt: 'yesterday' }, '“exportedAt” is missing or invalid'],
  [{ tables: {} }, '“tables.allowanceRates” is missing or invalid'],
])('refuses a manifest with %j', (changes, expectedCause) => {
  expect(() => decodeEditedManifest((manifest) => Object.assign(manifest, changes))).toThrow(
    matchUserMessage(expectedCause),
  );
});

it.each([
  ['claims', { submittedAt: 'Tuesday' }, 'claim 1 has an invalid “submittedAt”'],
  ['events', { endDate: '2027-01-04' }, 'event 1 has an invalid “endDate”'],
  ['journeys', { date: '2011-04-05' }, 'journey 1 has an invalid “date”'],
  ['receipts', { claimId: 'unknown' }, 'receipt 1 refers to a claim that is missing'],
  ['journeys', { vehicleId: 'unknown' }, 'journey 1 refers to a vehicle that is missing'],
  ['journeys', { eventId: 'unknown' }, 'journey 1 refers to an event that is missing'],
  ['receipts', { fileName: 'second.jpg' }, 'receipt 2 is a duplicate'],
])('names the fault in %s with %j', (tableName, changes, expectedCause) => {
  expect(() => decodeEditedRow(tableName, changes)).toThrow(matchUserMessage(expectedCause));
});

it.each(['../SQLite/daysack.db', '../a.jpg', 'a/b.jpg', 'a\\b.jpg', '%2e%2e.jpg', 'a.jpg\n', ''])(
  'refuses the receipt file name %j',
  (fileName) => {
    expect(() => decodeEditedRow('receipts', { fileName })).toThrow(
      matchUserMessage('receipt 1 has an invalid “fileName”'),
    );
  },
);

it.each(TABLE_NAMES)('refuses a duplicate primary key in %s', (tableName) => {
  expect(() =>
    decodeEditedManifest(({ tables }) => tables[tableName].push(tables[tableName][0])),
  ).toThrow(matchUserMessage('is a duplicate'));
});

it.each(TABLE_NAMES)('accepts no value in %s that the database rejects', async (tableName) => {
  const { database } = await createTestServices();
  const fieldNames = Object.keys(readManifest(archive).tables[tableName][0]);

  const acceptedManifests = fieldNames
    .flatMap((name) =>
      BOUNDARY_VALUES.map((value) => tryDecodeEditedRow(tableName, { [name]: value })),
    )
    .filter((manifest) => manifest !== null);

  expect(acceptedManifests).not.toHaveLength(0);
  for (const { tables } of acceptedManifests) {
    await expect(replaceTables(database, tables)).resolves.toBeUndefined();
  }
});

it('reads a manifest with a byte order mark, CRLF and an extra key like the original', () => {
  const manifest = readManifest(archive);
  const editedText = JSON.stringify({ ...manifest, note: '' }, null, 2).replaceAll('\n', '\r\n');

  const result = decodeManifest(strToU8(`\uFEFF${editedText}`));

  expect(result.tables).toEqual(manifest.tables);
});
