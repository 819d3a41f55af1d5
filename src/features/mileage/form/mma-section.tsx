import type { ReactElement } from 'react';

import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import type { VehicleRecord } from '@/lib/database/schema/vehicles';

import type { JourneyFormValues } from './journey-schema';
import { PaymentPreview } from './payment-preview';
import type { MilesAutofill } from './use-miles-autofill';
import { ADD_VEHICLE_ACTION, VehicleRows } from './vehicle-rows';

type MilesRowProps = { form: SchemaForm<JourneyFormValues>; autofill: MilesAutofill };

/** The payment is above the field, where the keyboard cannot cover it. */
function MilesRow({ form, autofill }: MilesRowProps): ReactElement {
  return (
    <>
      <PaymentPreview form={form} />
      <form.Field
        name="miles"
        listeners={{ onChange: ({ value }) => autofill.setIsEnabled(value === '') }}
      >
        {(field) => {
          const isAutofilled = autofill.isEnabled && field.state.value !== '';

          return (
            <TextRow
              field={field}
              label="Miles"
              accessory={isAutofilled && <Badge label="As last time" tone="info" />}
              placeholder="0.0"
              inputMode="decimal"
            />
          );
        }}
      </form.Field>
    </>
  );
}

type MmaSectionProps = MilesRowProps & { vehicles: readonly VehicleRecord[] };

export function MmaSection({ form, autofill, vehicles }: MmaSectionProps): ReactElement {
  return (
    <>
      <SectionHeader
        title="Motor Mileage Allowance"
        action={vehicles.length > 0 ? ADD_VEHICLE_ACTION : undefined}
      />
      <RowGroup>
        <MilesRow form={form} autofill={autofill} />
        <VehicleRows form={form} vehicles={vehicles} />
      </RowGroup>
    </>
  );
}
