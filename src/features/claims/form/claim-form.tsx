import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { FormScreen } from '@/components/form/form-screen';
import { useFormController } from '@/components/form/use-form-controller';
import { Deferred } from '@/components/ui/deferred';
import { showToast } from '@/components/ui/toast';
import { ReadingsCard } from '@/features/receipts/readings-card';
import { useHasReceiptEdits, useReceiptFormId } from '@/features/receipts/receipt-edits';
import { ReceiptsSection } from '@/features/receipts/receipts-section';
import { useReceiptCapture } from '@/features/receipts/use-receipt-capture';
import { formatPence, formatPenceAsDecimal, parsePence } from '@/lib/money';
import { navigateBack } from '@/lib/navigation';

import { AmountEntry } from './amount-entry';
import { BalanceCard, BalanceHint } from './balance-card';
import { ClaimFields } from './claim-fields';
import { DateNotice, LimitNotice } from './claim-notices';
import { claimSchema } from './claim-schema';
import { DeleteClaimButton } from './delete-claim-button';
import { FormDraftWriter } from './form-draft-writer';
import type { InitialFormState } from './initial-state';
import { ProjectionProvider } from './projection-context';
import { type SaveResult, useClaimActions } from './use-claim-actions';

function finishSave({ overLimitPence }: SaveResult): void {
  navigateBack();

  if (overLimitPence > 0) {
    const description = `This event is now ${formatPence(overLimitPence)} over its claim limit.`;
    showToast({ tone: 'warning', message: 'Claim saved', description });
  } else {
    showToast({ message: 'Claim saved' });
  }
}

export function ClaimForm({ initialState }: { initialState: InitialFormState }): ReactElement {
  const { claimId, savedClaim, isRecovered } = initialState;
  const formId = useReceiptFormId(initialState.receiptEdits);
  const hasReceiptEdits = useHasReceiptEdits(formId);
  const capture = useReceiptCapture(formId, claimId);
  const { saveClaim, deleteSavedClaim, discardChanges } = useClaimActions(formId, initialState);

  const controller = useFormController({
    defaultValues: initialState.values,
    schema: claimSchema,
    async save(input) {
      await capture.waitForCapture();
      return saveClaim(input);
    },
    onSaved: finishSave,
  });
  const { form } = controller;

  // The sheet leads out of the app, to the camera or to settings, where the system can end it.
  const hasStoredDraft =
    isRecovered || hasReceiptEdits || capture.isSheetOpen || capture.isCapturing;

  const importPendingResult = useEffectEvent(() => capture.captureReceipts('pendingResult'));
  useEffect(() => {
    if (isRecovered) {
      void importPendingResult();
    }
  }, [isRecovered]);

  return (
    <FormScreen
      controller={controller}
      title={savedClaim ? 'Edit claim' : 'New claim'}
      saveLabel="Save claim"
      headerAction={
        savedClaim && (
          <DeleteClaimButton
            claim={savedClaim}
            formId={formId}
            deleteRecord={deleteSavedClaim}
            allowExit={controller.allowExit}
          />
        )
      }
      hasExternalChanges={hasStoredDraft}
      onDiscard={discardChanges}
    >
      <ProjectionProvider form={form} savedClaim={savedClaim}>
        <View className="gap-3">
          <form.Field name="amount">
            {(field) => (
              <>
                <AmountEntry
                  field={field}
                  autoFocus={savedClaim === null && !isRecovered}
                  hint={<BalanceHint />}
                />
                <LimitNotice />
                <ReadingsCard
                  formId={formId}
                  amountPence={parsePence(field.state.value)}
                  onApplyTotal={(totalPence) =>
                    field.handleChange(formatPenceAsDecimal(totalPence))
                  }
                />
              </>
            )}
          </form.Field>
          <ClaimFields form={form} savedClaim={savedClaim} />
          <DateNotice />
        </View>
        <Deferred>
          <ReceiptsSection formId={formId} capture={capture} />
          <BalanceCard />
        </Deferred>
      </ProjectionProvider>
      <FormDraftWriter form={form} formId={formId} claimId={claimId} isEnabled={hasStoredDraft} />
    </FormScreen>
  );
}
