import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TOUCHED_META } from '@/components/form/field';
import { SelectRow } from '@/components/form/select-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { StatusBadge } from '@/components/status-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ClaimRecord } from '@/lib/database/schema/claims';
import { useToday } from '@/lib/today';

import type { ClaimValues } from './claim-schema';
import { describeStatus, listStatusOptions } from './status-text';

type StatusRowProps = { form: SchemaForm<ClaimValues>; savedClaim: ClaimRecord | null };

export function StatusRow({ form, savedClaim }: StatusRowProps): ReactElement {
  const today = useToday();
  const date = useStore(form.store, (state) => state.values.date);
  const status = useStore(form.store, (state) => state.values.status);
  const isReverted = useStore(form.store, (state) => state.values.isReverted);

  const stampedClaim = isReverted ? null : savedClaim;
  const earliestStatus = stampedClaim?.status ?? 'draft';
  const { text, color } = describeStatus({ status, date, stamps: stampedClaim, today });

  function revertToDraft(): void {
    form.setFieldValue('isReverted', true);
    form.setFieldValue('status', 'draft');
  }

  return (
    <View>
      <form.Field name="status" defaultMeta={TOUCHED_META}>
        {(field) => (
          <SelectRow
            field={field}
            label="Status"
            options={listStatusOptions(earliestStatus)}
            valueContent={<StatusBadge status={status} />}
          />
        )}
      </form.Field>
      <Text size="secondary" color={color} className="-mt-2 px-4 pb-3">
        {text}
      </Text>
      {earliestStatus !== 'draft' && (
        <Touchable
          className="mx-4 min-h-13 justify-center border-t border-divider"
          onPress={revertToDraft}
        >
          <Text weight="semibold" color="accent">
            Revert to draft
          </Text>
        </Touchable>
      )}
    </View>
  );
}
