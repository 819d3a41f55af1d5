import { desc, eq } from 'drizzle-orm';

import { deleteReceiptFiles } from '@/features/receipts/receipt-files';
import type { CalendarDate, Timestamp } from '@/lib/calendar-date';
import type { Database, QueryRunner } from '@/lib/database/database';
import { claims } from '@/lib/database/schema/claims';
import { type EventRecord, events } from '@/lib/database/schema/events';
import { journeys } from '@/lib/database/schema/journeys';
import { receipts } from '@/lib/database/schema/receipts';
import type { Services } from '@/lib/services/types';

import { findEvent } from './queries';

export type EventInput = Omit<EventRecord, 'id' | 'excludedDates' | 'createdAt'>;

export type ExcludedDatesUpdate = (excludedDates: CalendarDate[]) => CalendarDate[];

export type EventDependents = {
  claimCount: number;
  receiptFileNames: string[];
  journeyCount: number;
  /** The latest submission of a claim that has a receipt. */
  lastSubmittedAt: Timestamp | null;
};

/** Creates an event when eventId is null, and returns the saved event's id. */
export async function saveEvent(
  { database, clock, generateId }: Services,
  eventId: string | null,
  input: EventInput,
): Promise<string> {
  const id = eventId ?? generateId();

  await database
    .insert(events)
    .values({ ...input, id, excludedDates: [], createdAt: clock.getNow().toISOString() })
    .onConflictDoUpdate({ target: events.id, set: input });

  return id;
}

/** Reads and writes in one transaction, so that quick changes to different days all take effect. */
export function updateExcludedDates(
  database: Database,
  eventId: string,
  applyUpdate: ExcludedDatesUpdate,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const event = await findEvent(transaction, eventId);
    const excludedDates = [...new Set(applyUpdate(event?.excludedDates ?? []))].sort();

    await transaction.update(events).set({ excludedDates }).where(eq(events.id, eventId));
  });
}

export async function getEventDependents(
  runner: QueryRunner,
  eventId: string,
): Promise<EventDependents> {
  const receiptRows = await runner
    .select({ fileName: receipts.fileName, submittedAt: claims.submittedAt })
    .from(claims)
    .innerJoin(receipts, eq(receipts.claimId, claims.id))
    .where(eq(claims.eventId, eventId))
    .orderBy(desc(claims.submittedAt));

  return {
    claimCount: await runner.$count(claims, eq(claims.eventId, eventId)),
    receiptFileNames: receiptRows.map((row) => row.fileName),
    journeyCount: await runner.$count(journeys, eq(journeys.eventId, eventId)),
    lastSubmittedAt: receiptRows[0]?.submittedAt ?? null,
  };
}

/** The claims and receipts cascade. Their files are deleted only after that commits. */
export async function deleteEvent(
  { database, fileStore }: Services,
  eventId: string,
): Promise<void> {
  const { receiptFileNames } = await getEventDependents(database, eventId);

  await database.delete(events).where(eq(events.id, eventId));
  await deleteReceiptFiles(fileStore, receiptFileNames);
}
