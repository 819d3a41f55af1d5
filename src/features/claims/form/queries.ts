import { eq } from 'drizzle-orm';

import { getEventSummary } from '@/features/events/queries';
import { listClaimReceipts, writeReceiptEdits } from '@/features/receipts/queries';
import type { ReceiptEdits } from '@/features/receipts/receipt-edits';
import type { Database, QueryRunner } from '@/lib/database/database';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

import { getOverLimitPence } from './projection';

/** `overLimitPence` is the amount by which the claim's event now exceeds its limit, or 0. */
export type SaveResult = { overLimitPence: number };

export async function findClaim(runner: QueryRunner, claimId: string): Promise<ClaimRecord | null> {
  const [claim] = await runner.select().from(claims).where(eq(claims.id, claimId));
  return claim ?? null;
}

export function upsertClaim(
  database: Database,
  { id, ...columns }: ClaimRecord,
  receiptEdits: ReceiptEdits,
): Promise<SaveResult> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .insert(claims)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: claims.id, set: columns });
    await writeReceiptEdits(transaction, receiptEdits);

    const summary =
      columns.eventId === null ? null : await getEventSummary(transaction, columns.eventId);
    return { overLimitPence: summary ? getOverLimitPence(summary) : 0 };
  });
}

/** Returns the claim's receipts, whose files the caller deletes. */
export function deleteClaim(database: Database, claimId: string): Promise<ReceiptRecord[]> {
  return database.runTransaction(async (transaction) => {
    const deletedReceipts = await listClaimReceipts(transaction, claimId);
    await transaction.delete(claims).where(eq(claims.id, claimId));

    return deletedReceipts;
  });
}
