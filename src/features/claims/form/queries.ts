import { eq } from 'drizzle-orm';

import { listClaimReceipts, writeReceiptEdits } from '@/features/receipts/queries';
import type { ReceiptEdits } from '@/features/receipts/receipt-edits';
import type { Database, QueryRunner } from '@/lib/database/database';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

export async function findClaim(runner: QueryRunner, claimId: string): Promise<ClaimRecord | null> {
  const [claim] = await runner.select().from(claims).where(eq(claims.id, claimId));
  return claim ?? null;
}

export function upsertClaim(
  database: Database,
  { id, ...columns }: ClaimRecord,
  receiptEdits: ReceiptEdits,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .insert(claims)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: claims.id, set: columns });
    await writeReceiptEdits(transaction, receiptEdits);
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
