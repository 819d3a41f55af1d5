import { useQueryClient } from '@tanstack/react-query';

import { getSummaryOptions } from '@/features/events/use-event-summary';
import { closeReceiptEdits, getReceiptEdits } from '@/features/receipts/receipt-edits';
import { deleteReceiptFiles } from '@/features/receipts/receipt-files';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { refreshQueries } from '@/lib/query-client';
import { useServices } from '@/lib/services/context';

import { buildClaimRecord } from './claim-record';
import type { ClaimInput } from './claim-schema';
import { deleteFormDraft } from './form-draft';
import type { InitialFormState } from './initial-state';
import { getOverLimitPence, projectSummary } from './projection';
import { deleteClaim, upsertClaim } from './queries';

/** `overLimitPence` is the amount by which the claim's event now exceeds its limit, or 0. */
export type SaveResult = { overLimitPence: number };

type ClaimActions = {
  saveClaim: (input: ClaimInput) => Promise<SaveResult>;
  deleteSavedClaim: () => Promise<void>;
  discardChanges: () => void;
};

/**
 * The three ways in which a claim form ends. A file is deleted only once no row names it.
 * useMutation is not used, because its pending state would render the whole form again.
 */
export function useClaimActions(formId: string, initialState: InitialFormState): ClaimActions {
  const { database, fileStore, flagStore, clock } = useServices();
  const queryClient = useQueryClient();
  const { claimId, savedClaim } = initialState;

  function getAddedReceipts(): ReceiptRecord[] {
    return getReceiptEdits(formId)?.added ?? [];
  }

  function closeForm(unreferencedReceipts: ReceiptRecord[]): Promise<void> {
    closeReceiptEdits(formId);
    deleteFormDraft(flagStore, claimId);

    const fileNames = unreferencedReceipts.map((receipt) => receipt.fileName);
    return deleteReceiptFiles(fileStore, fileNames);
  }

  async function saveClaim(input: ClaimInput): Promise<SaveResult> {
    const edits = getReceiptEdits(formId);
    if (edits === null) {
      throw new Error(`Claim form closed before its save: claimId=${claimId}`);
    }

    const claim = buildClaimRecord(input, initialState, clock.getNow().toISOString());
    const summary = await queryClient.fetchQuery(
      getSummaryOptions(database, queryClient, claim.eventId),
    );

    await upsertClaim(database, claim, edits);
    void refreshQueries(queryClient);
    await closeForm(edits.removed);

    return {
      overLimitPence: summary ? getOverLimitPence(projectSummary(summary, claim, savedClaim)) : 0,
    };
  }

  async function deleteSavedClaim(): Promise<void> {
    const deletedReceipts = await deleteClaim(database, claimId);
    void refreshQueries(queryClient);
    await closeForm([...deletedReceipts, ...getAddedReceipts()]);
  }

  return { saveClaim, deleteSavedClaim, discardChanges: () => void closeForm(getAddedReceipts()) };
}
