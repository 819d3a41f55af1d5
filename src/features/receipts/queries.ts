import { eq, inArray, sql } from 'drizzle-orm';

import type { ReadingResult } from '@/features/receipt-reading/read-receipt';
import type { QueryRunner } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import { type ReceiptRecord, receipts } from '@/lib/database/schema/receipts';

import { INTERRUPTED_READING } from './reading-store';
import type { ReceiptEdits } from './receipt-edits';

export function listClaimReceipts(runner: QueryRunner, claimId: string): Promise<ReceiptRecord[]> {
  return runner
    .select()
    .from(receipts)
    .where(eq(receipts.claimId, claimId))
    .orderBy(receipts.createdAt, sql`rowid`);
}

/** Returns null when the receipt's claim is not saved yet. */
export async function findReceiptClaim(
  runner: QueryRunner,
  { claimId }: ReceiptRecord,
): Promise<ClaimRecord | null> {
  const [claim] = await runner.select().from(claims).where(eq(claims.id, claimId));

  return claim ?? null;
}

export async function writeReceiptEdits(
  transaction: QueryRunner,
  { added, removed }: ReceiptEdits,
): Promise<void> {
  if (removed.length > 0) {
    const removedIds = removed.map((receipt) => receipt.id);
    await transaction.delete(receipts).where(inArray(receipts.id, removedIds));
  }

  await insertRows(transaction, receipts, added);
}

/** Changes nothing when the receipt has no row, as on a claim that is not saved yet. */
export async function updateReading(
  runner: QueryRunner,
  receiptId: string,
  reading: ReadingResult,
): Promise<void> {
  await runner.update(receipts).set(reading).where(eq(receipts.id, receiptId));
}

export async function failPendingReadings(runner: QueryRunner): Promise<void> {
  await runner.update(receipts).set(INTERRUPTED_READING).where(eq(receipts.aiState, 'pending'));
}

export async function findUnreferencedFileNames(
  runner: QueryRunner,
  fileNames: string[],
): Promise<string[]> {
  const rows = await runner.values<[string]>(
    sql`select value from json_each(${JSON.stringify(fileNames)})
        where not exists (select 1 from ${receipts} where ${receipts.fileName} = value)`,
  );

  return rows.map(([fileName]) => fileName);
}
