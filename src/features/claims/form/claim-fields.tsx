import { memo, type ReactElement } from 'react';

import { DateRow } from '@/components/form/date-row';
import { type FormField, TOUCHED_META } from '@/components/form/field';
import { SelectRow } from '@/components/form/select-row';
import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { TONE_STYLES } from '@/components/ui/theme';
import { EventPickerRow } from '@/features/events/event-picker-row';
import type { ClaimCategory, ClaimRecord } from '@/lib/database/schema/claims';

import type { ClaimValues } from './claim-schema';
import { StatusRow } from './status-row';
import { CATEGORIES, CATEGORY_OPTIONS } from '../categories';

function CategoryRow({ field }: { field: FormField<ClaimCategory> }): ReactElement {
  const { icon, tone } = CATEGORIES[field.state.value];

  return (
    <SelectRow
      field={field}
      label="Category"
      options={CATEGORY_OPTIONS}
      accessory={<Icon icon={icon} size={18} color={TONE_STYLES[tone].color} />}
    />
  );
}

type ClaimFieldsProps = { form: SchemaForm<ClaimValues>; savedClaim: ClaimRecord | null };

export const ClaimFields = memo(function ClaimFields({
  form,
  savedClaim,
}: ClaimFieldsProps): ReactElement {
  return (
    <RowGroup>
      <form.Field name="eventId" defaultMeta={TOUCHED_META}>
        {(field) => <EventPickerRow field={field} />}
      </form.Field>
      <form.Field name="date" defaultMeta={TOUCHED_META}>
        {(field) => <DateRow field={field} label="Date" />}
      </form.Field>
      <form.Field name="category" defaultMeta={TOUCHED_META}>
        {(field) => <CategoryRow field={field} />}
      </form.Field>
      <form.Field name="description" defaultMeta={TOUCHED_META}>
        {(field) => (
          <TextRow field={field} label="Description" placeholder="Optional" enterKeyHint="done" />
        )}
      </form.Field>
      <StatusRow form={form} savedClaim={savedClaim} />
    </RowGroup>
  );
});
