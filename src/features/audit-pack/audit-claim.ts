import { CATEGORIES } from '@/features/claims/categories';
import { formatCount } from '@/lib/count-format';
import type { ClaimRecord } from '@/lib/database/schema/claims';

/** `number` counts from 1 within the claim. */
export type AuditReceipt = { number: number; uri: string; hasFile: boolean };

/** `number` counts from 1 in date order, and identifies the claim throughout the pack. */
export type AuditClaim = ClaimRecord & { number: number; receipts: AuditReceipt[] };

export function getClaimTitle(claim: AuditClaim): string {
  return claim.description || CATEGORIES[claim.category].label;
}

export function listAvailableReceipts(claim: AuditClaim): AuditReceipt[] {
  return claim.receipts.filter((receipt) => receipt.hasFile);
}

/** Returns null when the claim has at least one receipt and every receipt has its file. */
export function describeMissingEvidence({ receipts }: AuditClaim): string | null {
  if (receipts.length === 0) {
    return 'No receipt';
  }

  const missingFileCount = receipts.filter((receipt) => !receipt.hasFile).length;
  return missingFileCount > 0 ? `${formatCount(missingFileCount, 'image')} missing` : null;
}

/** The image's name in the ZIP. The claim number is padded so that names sort in claim order. */
export function getImageFileName(claim: AuditClaim, receipt: AuditReceipt): string {
  return `Claim-${String(claim.number).padStart(3, '0')}-receipt-${receipt.number}.jpg`;
}
