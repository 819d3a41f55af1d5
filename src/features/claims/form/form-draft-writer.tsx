import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';

import type { SchemaForm } from '@/components/form/use-form-controller';
import { showToast } from '@/components/ui/toast';
import { getReceiptEdits, useFormReceipts } from '@/features/receipts/receipt-edits';
import { useServices } from '@/lib/services/context';

import type { ClaimValues } from './claim-schema';
import { deleteFormDraft, writeFormDraft } from './form-draft';

type FormDraftWriterProps = {
  form: SchemaForm<ClaimValues>;
  formId: string;
  claimId: string;
  isEnabled: boolean;
};

/**
 * Stores the form on each change while `isEnabled`. Unmounting keeps the draft, because Android
 * unmounts the app when it destroys the activity behind the camera. This is a component, not a
 * hook, so that a keystroke does not render the whole form.
 */
export function FormDraftWriter({ form, formId, claimId, isEnabled }: FormDraftWriterProps): null {
  const { flagStore } = useServices();
  const values = useStore(form.store, (state) => state.values);
  const receipts = useFormReceipts(formId);

  useEffect(() => {
    const edits = getReceiptEdits(formId);
    if (!isEnabled || edits === null) {
      deleteFormDraft(flagStore, claimId);
      return;
    }

    try {
      writeFormDraft(flagStore, {
        claimId,
        values,
        addedReceipts: edits.added,
        removedReceiptIds: edits.removed.map((receipt) => receipt.id),
      });
    } catch {
      // An error that leaves an effect would replace the form with the error screen.
      showToast({ tone: 'warning', message: 'Your phone is low on space. Save this claim soon.' });
    }
  }, [flagStore, formId, claimId, isEnabled, values, receipts]);

  return null;
}
