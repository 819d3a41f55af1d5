import { useId, useLayoutEffect, useMemo } from 'react';
import { create } from 'zustand';

import type { Timestamp } from '@/lib/calendar-date';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

import { applyReadings, useReadingStore } from './reading-store';

/** The receipts of an open claim form. No row changes until the form is saved. */
export type ReceiptEdits = {
  kept: ReceiptRecord[];
  /** These have a file but no row. */
  added: ReceiptRecord[];
  /** These still have their file and their row. */
  removed: ReceiptRecord[];
  /** The start of the retention period of `kept`. */
  claimSubmittedAt: Timestamp | null;
};

export const NO_RECEIPT_EDITS: ReceiptEdits = {
  kept: [],
  added: [],
  removed: [],
  claimSubmittedAt: null,
};

type StoredEdits = ReceiptEdits & { isClosed?: boolean };

/** Keyed by form id, and outside the form because the viewer is a separate screen. */
const useEditsStore = create<Record<string, StoredEdits | undefined>>(() => ({}));

/** Refuses further edits. The receipts stay on screen for the form's exit animation. */
export function closeReceiptEdits(formId: string): void {
  useEditsStore.setState(({ [formId]: edits }) => ({
    [formId]: edits && { ...edits, isClosed: true },
  }));
}

function deleteReceiptEdits(formId: string): void {
  useEditsStore.setState(({ [formId]: _deletedEdits, ...otherEdits }) => otherEdits, true);
}

/** Holds the edits while the calling form is mounted, and returns that form's id. */
export function useReceiptFormId(initialEdits: ReceiptEdits): string {
  const formId = useId();

  useLayoutEffect(() => {
    useEditsStore.setState({ [formId]: initialEdits });
    return () => deleteReceiptEdits(formId);
  }, [formId, initialEdits]);

  return formId;
}

/** `added` carries the latest readings. Returns null when the form has closed. */
export function getReceiptEdits(formId: string): ReceiptEdits | null {
  const edits = useEditsStore.getState()[formId];
  if (edits === undefined || edits.isClosed) {
    return null;
  }

  return { ...edits, added: applyReadings(edits.added, useReadingStore.getState()) };
}

/** The receipts that the form shows, with the latest readings. */
export function useFormReceipts(formId: string): ReceiptRecord[] {
  const kept = useEditsStore((state) => (state[formId] ?? NO_RECEIPT_EDITS).kept);
  const added = useEditsStore((state) => (state[formId] ?? NO_RECEIPT_EDITS).added);
  const readings = useReadingStore();

  return useMemo(() => applyReadings([...kept, ...added], readings), [kept, added, readings]);
}

export function useHasReceiptEdits(formId: string): boolean {
  return useEditsStore((state) => {
    const { added, removed } = state[formId] ?? NO_RECEIPT_EDITS;
    return added.length > 0 || removed.length > 0;
  });
}

/** Returns false when the form has closed. */
export function addFormReceipt(formId: string, receipt: ReceiptRecord): boolean {
  const edits = getReceiptEdits(formId);
  if (edits === null) {
    return false;
  }

  useEditsStore.setState({ [formId]: { ...edits, added: [...edits.added, receipt] } });
  return true;
}

export function removeFormReceipt(formId: string, receiptId: string): void {
  const edits = getReceiptEdits(formId);
  if (edits === null) {
    return;
  }

  useEditsStore.setState({
    [formId]: {
      ...edits,
      kept: edits.kept.filter(({ id }) => id !== receiptId),
      added: edits.added.filter(({ id }) => id !== receiptId),
      removed: [...edits.removed, ...edits.kept.filter(({ id }) => id === receiptId)],
    },
  });
}
