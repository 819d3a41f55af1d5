import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { closeReceiptEdits, getReceiptEdits } from '@/features/receipts/receipt-edits';
import { deleteReceiptFiles } from '@/features/receipts/receipt-files';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { useServices } from '@/lib/services/context';

import { buildClaimRecord } from './claim-record';
import type { ClaimInput } from './claim-schema';
import { deleteFormDraft } from './form-draft';
import type { InitialFormState } from './initial-state';
import { deleteClaim, type SaveResult, upsertClaim } from './queries';

type ClaimActions = {
  saveClaim: (input: ClaimInput) => Promise<SaveResult>;
  deleteSavedClaim: () => Promise<void>;
  discardChanges: () => void;
};

/** The three ways in which a claim form ends. A file is deleted only once no row names it. */
export function useClaimActions(formId: string, initialState: InitialFormState): ClaimActions {
  const { database, fileStore, flagStore, clock } = useServices();
  const { claimId } = initialState;

  function getAddedReceipts(): ReceiptRecord[] {
    return getReceiptEdits(formId)?.added ?? [];
  }

  function closeForm(unreferencedReceipts: ReceiptRecord[]): Promise<void> {
    closeReceiptEdits(formId);
    deleteFormDraft(flagStore, claimId);

    const fileNames = unreferencedReceipts.map((receipt) => receipt.fileName);
    return deleteReceiptFiles(fileStore, fileNames);
  }

  const saveMutation = useMutation({
    async mutationFn(input: ClaimInput) {
      const edits = getReceiptEdits(formId);
      if (edits === null) {
        throw new Error(`Claim form closed before its save: claimId=${claimId}`);
      }

      const claim = buildClaimRecord(input, initialState, clock.getNow().toISOString());
      const result = await upsertClaim(database, claim, edits);
      await closeForm(edits.removed);

      return result;
    },
  });

  const deleteMutation = useMutation({
    async mutationFn() {
      const deletedReceipts = await deleteClaim(database, claimId);
      await closeForm([...deletedReceipts, ...getAddedReceipts()]);
    },
    onSuccess: () => showToast({ message: 'Claim deleted' }),
  });

  return {
    saveClaim: saveMutation.mutateAsync,
    deleteSavedClaim: deleteMutation.mutateAsync,
    discardChanges: () => void closeForm(getAddedReceipts()),
  };
}
