import { clampDateToEvent } from '@/features/events/event-dates';
import { findEventInProgress } from '@/features/events/event-in-progress';
import { type EventSummary, findEvent, listUnfinishedEvents } from '@/features/events/queries';
import { listClaimReceipts } from '@/features/receipts/queries';
import { INTERRUPTED_READING } from '@/features/receipts/reading-store';
import { NO_RECEIPT_EDITS, type ReceiptEdits } from '@/features/receipts/receipt-edits';
import { getLocalDate } from '@/lib/calendar-date';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import type { EventRecord } from '@/lib/database/schema/events';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { formatPenceAsDecimal } from '@/lib/money';
import type { Services } from '@/lib/services/types';

import type { ClaimValues } from './claim-schema';
import { readFormDraft } from './form-draft';
import type { FormDraft } from './form-draft-schema';
import { findClaim } from './queries';

export type InitialFormState = {
  claimId: string;
  /** Null for a new claim. */
  savedClaim: ClaimRecord | null;
  values: ClaimValues;
  receiptEdits: ReceiptEdits;
  /** The values and the receipt edits come from a stored draft. */
  isRecovered: boolean;
};

function buildNewClaimState(
  { clock, generateId }: Services,
  event: EventRecord | null,
): InitialFormState {
  const today = getLocalDate(clock.getNow());

  return {
    claimId: generateId(),
    savedClaim: null,
    values: {
      amount: '',
      eventId: event?.id ?? null,
      date: event ? clampDateToEvent(today, event) : today,
      category: 'subsistence',
      description: '',
      status: 'draft',
      isReverted: false,
    },
    receiptEdits: NO_RECEIPT_EDITS,
    isRecovered: false,
  };
}

/**
 * Needs no query, so that the form opens in one render. Without an eventId, the claim starts in the
 * event in progress. Returns undefined when `eventId` is not among `unfinishedEvents`.
 */
export function getNewClaimState(
  services: Services,
  unfinishedEvents: EventSummary[],
  eventId?: string,
): InitialFormState | undefined {
  if (eventId === undefined) {
    const today = getLocalDate(services.clock.getNow());
    return buildNewClaimState(services, findEventInProgress(unfinishedEvents, today));
  }

  const summary = unfinishedEvents.find(({ event }) => event.id === eventId);
  return summary && buildNewClaimState(services, summary.event);
}

/** An unknown `eventId`, as in an old link, is ignored. */
export async function loadNewClaimState(
  services: Services,
  eventId?: string,
): Promise<InitialFormState> {
  const { database, clock } = services;
  const today = getLocalDate(clock.getNow());
  const event =
    eventId === undefined
      ? findEventInProgress(await listUnfinishedEvents(database, today), today)
      : await findEvent(database, eventId);

  return buildNewClaimState(services, event);
}

function toClaimValues(claim: ClaimRecord): ClaimValues {
  const { amountPence, eventId, date, category, description, status } = claim;
  const amount = formatPenceAsDecimal(amountPence);

  return { amount, eventId, date, category, description, status, isReverted: false };
}

function failPendingReading(receipt: ReceiptRecord): ReceiptRecord {
  return receipt.aiState === 'pending' ? { ...receipt, ...INTERRUPTED_READING } : receipt;
}

function applyDraftEdits(
  savedReceipts: ReceiptRecord[],
  draft: FormDraft | null,
): Omit<ReceiptEdits, 'claimSubmittedAt'> {
  const { addedReceipts = [], removedReceiptIds = [] } = draft ?? {};
  const savedIds = savedReceipts.map((receipt) => receipt.id);

  return {
    kept: savedReceipts.filter(({ id }) => !removedReceiptIds.includes(id)),
    // A draft receipt has a row when the app ended between the commit and the draft's deletion.
    added: addedReceipts.filter(({ id }) => !savedIds.includes(id)).map(failPendingReading),
    removed: savedReceipts.filter(({ id }) => removedReceiptIds.includes(id)),
  };
}

/** A stored draft takes precedence over the row. Returns null when `claimId` has neither. */
export async function loadClaimState(
  { database, flagStore }: Services,
  claimId: string,
): Promise<InitialFormState | null> {
  const storedDraft = readFormDraft(flagStore);
  const draft = storedDraft?.claimId === claimId ? storedDraft : null;
  const savedClaim = await findClaim(database, claimId);

  const values = draft?.values ?? (savedClaim && toClaimValues(savedClaim));
  if (values === null) {
    return null;
  }

  const receiptEdits = {
    ...applyDraftEdits(await listClaimReceipts(database, claimId), draft),
    claimSubmittedAt: savedClaim?.submittedAt ?? null,
  };

  return { claimId, savedClaim, values, receiptEdits, isRecovered: draft !== null };
}
