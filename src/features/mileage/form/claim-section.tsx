import type { ReactElement } from 'react';

import { SelectRow } from '@/components/form/select-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { StatusBadge } from '@/components/status-badge';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { listStatusOptions } from '@/features/claims/form/status-text';
import { EventPickerRow } from '@/features/events/event-picker-row';
import type { ClaimStatus } from '@/lib/claim-status';
import type { PickerOption } from '@/lib/services/types';

import type { JourneyFormValues } from './journey-schema';

/** A status moves only forward, or reverts to draft. */
function listAllowedStatusOptions(savedStatus: ClaimStatus): PickerOption<ClaimStatus>[] {
  const forwardOptions = listStatusOptions(savedStatus);

  return savedStatus === 'draft'
    ? forwardOptions
    : [{ value: 'draft', label: 'Revert to draft' }, ...forwardOptions];
}

type ClaimSectionProps = { form: SchemaForm<JourneyFormValues>; savedStatus: ClaimStatus };

export function ClaimSection({ form, savedStatus }: ClaimSectionProps): ReactElement {
  return (
    <>
      <SectionHeader title="Claim" />
      <RowGroup>
        <form.Field name="eventId">{(field) => <EventPickerRow field={field} />}</form.Field>
        <form.Field name="status">
          {(field) => (
            <SelectRow
              field={field}
              label="Status"
              options={listAllowedStatusOptions(savedStatus)}
              valueContent={<StatusBadge status={field.state.value} />}
            />
          )}
        </form.Field>
      </RowGroup>
    </>
  );
}
