import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SchemaForm } from '@/components/form/use-form-controller';
import { Text } from '@/components/ui/text';
import { formatPence } from '@/lib/money';

import type { JourneyFormValues } from './journey-schema';
import { describePayment } from './payment-text';

export function PaymentPreview({ form }: { form: SchemaForm<JourneyFormValues> }): ReactElement {
  const miles = useStore(form.store, (state) => state.values.miles);
  const mmaRate = useStore(form.store, (state) => state.values.mmaRate);
  const hasReturn = useStore(form.store, (state) => state.values.returnDate !== null);
  const payment = describePayment({ miles, mmaRate });

  return (
    <View accessible className="bg-accent-container px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium">{hasReturn ? 'MMA each way' : 'MMA payment'}</Text>
        <Text size="figure" weight="bold" color={payment ? 'text' : 'text-muted'}>
          {formatPence(payment?.amountPence ?? 0)}
        </Text>
      </View>
      <Text size="secondary" color="text-muted">
        {payment?.calculationText ?? 'Worked out from the miles and rate'}
      </Text>
    </View>
  );
}
