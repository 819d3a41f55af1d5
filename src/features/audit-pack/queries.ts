import { eq } from 'drizzle-orm';

import type { QueryRunner } from '@/lib/database/database';
import { type ClaimRecord, claims } from '@/lib/database/schema/claims';
import { receipts } from '@/lib/database/schema/receipts';

export type ClaimWithFileNames = ClaimRecord & { fileNames: string[] };

/** Oldest first, each with its receipts in the order in which they were added. */
export async function listClaimsWithFileNames(
  runner: QueryRunner,
  eventId: string,
): Promise<ClaimWithFileNames[]> {
  const rows = await runner
    .select({ claim: claims, fileName: receipts.fileName })
    .from(claims)
    .leftJoin(receipts, eq(receipts.claimId, claims.id))
    .where(eq(claims.eventId, eventId))
    .orderBy(claims.date, claims.createdAt, claims.id, receipts.createdAt);

  const claimsById = new Map<string, ClaimWithFileNames>();
  for (const { claim, fileName } of rows) {
    const entry = claimsById.get(claim.id) ?? { ...claim, fileNames: [] };
    claimsById.set(claim.id, entry);
    if (fileName !== null) {
      entry.fileNames.push(fileName);
    }
  }

  return [...claimsById.values()];
}
