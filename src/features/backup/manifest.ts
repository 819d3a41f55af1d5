import { z } from 'zod';

import type { Timestamp } from '@/lib/calendar-date';
import { UserError } from '@/lib/user-error';

import {
  createDamagedBackupError,
  createInvalidRowError,
  createUnrecognisedFileError,
} from './backup-errors';
import { checkTableIntegrity } from './table-integrity';
import type { TableRows } from './tables';
import { fileNameSchema, TABLE_NAMES, tablesSchema } from './tables-schema';

export const MANIFEST_FILE_NAME = 'backup.json';
export const IMAGE_DIRECTORY_NAME = 'receipts';

const FORMAT_NAME = 'daysack-backup';
const FORMAT_VERSION = 1;

export type ImageEntry = { fileName: string; sizeBytes: number };

export type Manifest = {
  exportedAt: Timestamp;
  tables: TableRows;
  /** A receipt has no entry when its file was already missing at export. */
  images: ImageEntry[];
};

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().positive() });

const manifestSchema = z.object({
  exportedAt: z.iso.datetime(),
  tables: tablesSchema,
  images: z.array(z.object({ fileName: fileNameSchema, sizeBytes: z.int().nonnegative() })),
});

export function encodeManifest(manifest: Manifest): Uint8Array {
  const json = JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...manifest });

  return new TextEncoder().encode(json);
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (cause) {
    throw createDamagedBackupError(`Manifest is not JSON: byteLength=${bytes.length}`, {
      userDetail: 'its records can’t be read',
      cause,
    });
  }
}

function checkHeader(json: unknown): void {
  const header = headerSchema.safeParse(json);
  if (!header.success) {
    throw createUnrecognisedFileError(`Manifest lacks format=${FORMAT_NAME} or a version`);
  }

  const { version } = header.data;
  if (version > FORMAT_VERSION) {
    throw new UserError(`version=${version} exceeds supportedVersion=${FORMAT_VERSION}`, {
      userMessage: 'This backup was made by a newer Daysack. Update the app, then try again.',
    });
  }
}

function createSchemaError(error: z.ZodError): UserError {
  const path = error.issues[0]?.path.map(String) ?? [];
  const [, tableKey, rowIndex, fieldName] = path;
  const tableName = TABLE_NAMES.find((name) => name === tableKey);

  if (tableName !== undefined && fieldName !== undefined) {
    return createInvalidRowError(tableName, Number(rowIndex), `has an invalid “${fieldName}”`);
  }

  return createDamagedBackupError(`Invalid manifest value: path=${path.join('.')}`, {
    userDetail: `“${path.join('.')}” is missing or invalid`,
  });
}

/** Throws a UserError for the first fault. The database accepts the rows of any result. */
export function decodeManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  checkHeader(json);

  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw createSchemaError(result.error);
  }
  checkTableIntegrity(result.data.tables);

  return result.data;
}
