import { z } from 'zod';

import { MAX_AMOUNT_PENCE } from '@/config/limits';
import type { AllowanceRateRecord } from '@/lib/database/schema/rates';
import { formatPence } from '@/lib/money';
import { UserError } from '@/lib/user-error';

import { rateRowSchema } from './rate-row-schema';

const MAX_VERSION_LENGTH = 40;
const MAX_QUOTED_VALUE_LENGTH = 40;

const FIELD_REQUIREMENTS: Record<string, string | undefined> = {
  version: `a name of up to ${MAX_VERSION_LENGTH} characters, like "2027-04"`,
  rates: 'a list with at least one row',
  countryCode: 'a two-letter country code, like "DE"',
  countryName: 'the country’s name',
  dailyRate: `pounds and pence from £0.01 to ${formatPence(MAX_AMOUNT_PENCE)}, like 12.34`,
  effectiveFrom: 'a real date with the year first, like "2027-04-01"',
  referenceCity: 'text',
};

const rateFileSchema = z.object({
  version: z
    .union([z.string(), z.number().transform(String)])
    .pipe(z.string().trim().min(1).max(MAX_VERSION_LENGTH)),
  rates: z.array(rateRowSchema).min(1),
});

export type RateTable = { version: string; rates: AllowanceRateRecord[] };

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (cause) {
    throw new UserError(`Rate file is not valid JSON: length=${text.length}`, {
      userMessage:
        'This file isn’t valid JSON. Choose a .json rate file saved as UTF-8, and check its quotes and commas.',
      cause,
    });
  }
}

/** `path` is [], [field], ['rates', rowIndex] or ['rates', rowIndex, field]. */
function createIssueError({ path, input }: z.core.$ZodIssue): UserError {
  const [fileField, rowIndex, rowField] = path;
  const rowNumber = typeof rowIndex === 'number' ? rowIndex + 1 : null;
  const field = String(rowNumber === null ? fileField : rowField);
  const location = rowNumber === null ? 'This file' : `Row ${rowNumber}`;
  const requirement = FIELD_REQUIREMENTS[field];
  const value = String(JSON.stringify(input)).slice(0, MAX_QUOTED_VALUE_LENGTH);

  return new UserError(`Invalid rate file: row=${rowNumber}, field=${field}, value=${value}`, {
    userMessage: requirement
      ? `${location} needs “${field}” to be ${requirement}.`
      : `${location} isn’t laid out like the example.`,
  });
}

function assertUniqueRows(rates: AllowanceRateRecord[]): void {
  const rowNumbersByKey = new Map<string, number>();

  for (const [index, { countryCode, effectiveFrom }] of rates.entries()) {
    const key = `countryCode=${countryCode}, effectiveFrom=${effectiveFrom}`;
    const rowNumber = index + 1;
    const firstRowNumber = rowNumbersByKey.get(key);

    if (firstRowNumber !== undefined) {
      throw new UserError(
        `Invalid rate file: row=${rowNumber} duplicates row=${firstRowNumber}, ${key}`,
        {
          userMessage: `Row ${rowNumber} has the same “countryCode” and “effectiveFrom” as row ${firstRowNumber}. Keep one of them.`,
        },
      );
    }

    rowNumbersByKey.set(key, rowNumber);
  }
}

/** Throws a UserError that names the first invalid row, counted from 1, and its field. */
export function parseRateTable(text: string): RateTable {
  const result = rateFileSchema.safeParse(parseJson(text), { reportInput: true });
  if (!result.success) {
    const [firstIssue] = result.error.issues;
    throw firstIssue ? createIssueError(firstIssue) : result.error;
  }

  assertUniqueRows(result.data.rates);
  return result.data;
}

export function countCountries({ rates }: RateTable): number {
  return new Set(rates.map((rate) => rate.countryCode)).size;
}
