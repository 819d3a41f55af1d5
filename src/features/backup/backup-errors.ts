import { formatInteger } from '@/lib/decimal';
import { UserError } from '@/lib/user-error';

import type { TableName } from './tables';

const ROW_LABELS: Record<TableName, string> = {
  allowanceRates: 'daily rate',
  rateTableInfo: 'rate table',
  customRates: 'own rate',
  events: 'event',
  claims: 'claim',
  receipts: 'receipt',
  vehicles: 'vehicle',
  journeys: 'journey',
  taxYearPayments: 'lump sum',
};

export function createUnrecognisedFileError(message: string): UserError {
  return new UserError(message, {
    userMessage: 'This file isn’t a Daysack backup. Choose the ZIP file that Daysack exported.',
  });
}

/** `userDetail` completes the sentence "This backup is damaged: …". */
export function createDamagedBackupError(
  message: string,
  { userDetail, cause }: { userDetail: string; cause?: unknown },
): UserError {
  return new UserError(message, {
    userMessage: `This backup is damaged: ${userDetail}. Try another copy, or export a new one.`,
    cause,
  });
}

export function createEntrySizeError(message: string): UserError {
  return createDamagedBackupError(message, { userDetail: 'a file in it has the wrong size' });
}

/** `userDetail` completes a phrase such as "claim 3 …". */
export function createInvalidRowError(
  tableName: TableName,
  rowIndex: number,
  userDetail: string,
): UserError {
  return createDamagedBackupError(`Invalid row: tableName=${tableName}, rowIndex=${rowIndex}`, {
    userDetail: `${ROW_LABELS[tableName]} ${formatInteger(rowIndex + 1)} ${userDetail}`,
  });
}
