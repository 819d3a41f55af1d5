import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/form/amount-row';
import { FormScreen } from '@/components/form/form-screen';
import { useFormController } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { RecordLoader } from '@/components/ui/record-loader';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { TaxYearPaymentRecord } from '@/lib/database/schema/journeys';
import { formatPence } from '@/lib/money';
import { navigateBack } from '@/lib/navigation';

import { otherPaymentsSchema } from './other-payments-schema';
import { useSaveOtherPayments, useTaxYearSummary } from '../hooks';
import { useSelectedTaxYear } from '../selected-tax-year';

const TITLE = 'Other payments';

function OtherPaymentsForm({ taxYear, otherPaymentsPence }: TaxYearPaymentRecord): ReactElement {
  const { mutateAsync: savePayments } = useSaveOtherPayments();
  const controller = useFormController({
    defaultValues: { amount: otherPaymentsPence > 0 ? formatPence(otherPaymentsPence) : '' },
    schema: otherPaymentsSchema,
    save: (amountPence) => savePayments({ taxYear, otherPaymentsPence: amountPence }),
    onSaved: navigateBack,
  });

  return (
    <FormScreen controller={controller} title={TITLE} saveLabel="Save payments">
      <RowGroup>
        <controller.form.Field name="amount">
          {(field) => (
            <AmountRow field={field} label={`Total for ${taxYear}`} placeholder="£0.00" autoFocus />
          )}
        </controller.form.Field>
      </RowGroup>

      <View className="gap-2 px-1 pt-3">
        <Text size="secondary" color="text-muted">
          Enter lump sums paid towards the journeys in your log, such as Home to Duty or Get You
          Home pay. They reduce your car or van relief.
        </Text>
        <Text size="secondary" color="text-muted">
          Leave out passenger payments, and MMA, which is already counted.
        </Text>
      </View>
    </FormScreen>
  );
}

export function OtherPaymentsScreen(): ReactElement {
  const query = useTaxYearSummary(useSelectedTaxYear());

  return (
    <RecordLoader
      query={query}
      title={TITLE}
      recordName="tax year"
      skeleton={<RowsSkeleton rowCount={1} />}
    >
      {({ taxYear, otherPaymentsPence }) => (
        <OtherPaymentsForm taxYear={taxYear} otherPaymentsPence={otherPaymentsPence} />
      )}
    </RecordLoader>
  );
}
