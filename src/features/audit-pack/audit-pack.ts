import { type EventSummary, getEventSummary } from '@/features/events/queries';
import { type JourneyWithVehicle, listEventJourneys } from '@/features/mileage/queries';
import { getReceiptUri } from '@/lib/receipt-uri';
import type { FileStore } from '@/lib/services/file-types';
import type { Services } from '@/lib/services/types';

import { type AuditClaim, listAvailableReceipts } from './audit-claim';
import { type ClaimWithFileNames, listClaimsWithFileNames } from './queries';

/** The source of the screen and of every file. */
export type AuditPack = EventSummary & {
  claims: AuditClaim[];
  journeys: JourneyWithVehicle[];
  /** The number of receipts whose file exists. */
  imageCount: number;
};

async function loadAuditClaim(
  fileStore: FileStore,
  { fileNames, ...claim }: ClaimWithFileNames,
  claimNumber: number,
): Promise<AuditClaim> {
  const receipts = await Promise.all(
    fileNames.map(async (fileName, index) => {
      const uri = getReceiptUri(fileStore, fileName);
      const fileSize = await fileStore.getFileSize(uri);

      return { number: index + 1, uri, hasFile: fileSize !== null };
    }),
  );

  return { ...claim, number: claimNumber, receipts };
}

/** Returns null when the event does not exist. */
export async function loadAuditPack(
  { database, fileStore }: Services,
  eventId: string,
): Promise<AuditPack | null> {
  // One transaction, so that the totals cover exactly these claims.
  const { summary, claimRows, journeys } = await database.runTransaction(async (transaction) => ({
    summary: await getEventSummary(transaction, eventId),
    claimRows: await listClaimsWithFileNames(transaction, eventId),
    journeys: await listEventJourneys(transaction, eventId),
  }));
  if (summary === null) {
    return null;
  }

  const claims = await Promise.all(
    claimRows.map((claim, index) => loadAuditClaim(fileStore, claim, index + 1)),
  );

  return { ...summary, claims, journeys, imageCount: claims.flatMap(listAvailableReceipts).length };
}

/** The date precedes the name, because a long title is truncated in a file name. */
export function getPackTitle({ event }: AuditPack): string {
  return `Audit pack ${event.startDate} ${event.name}`;
}
