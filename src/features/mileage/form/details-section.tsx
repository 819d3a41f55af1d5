import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateRow } from '@/components/form/date-row';
import type { FormField } from '@/components/form/field';
import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { Divider, RowGroup } from '@/components/ui/card';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { CalendarDate } from '@/lib/calendar-date';

import type { JourneyFormValues } from './journey-schema';

const RETURN_SWITCH_LABEL = 'Add return journey';

type ReturnRowsProps = {
  field: FormField<CalendarDate | null>;
  getOutwardDate: () => CalendarDate;
};

function ReturnRows({ field, getOutwardDate }: ReturnRowsProps): ReactElement {
  const { value, meta } = field.state;

  return (
    <>
      <View className="min-h-13 flex-row items-center justify-between gap-3 px-4">
        <Text aria-hidden color="text-muted" className="shrink">
          {RETURN_SWITCH_LABEL}
        </Text>
        <Switch
          label={RETURN_SWITCH_LABEL}
          isOn={value !== null}
          onChange={(isOn) => field.handleChange(isOn ? getOutwardDate() : null)}
        />
      </View>
      {value !== null && (
        <>
          <Divider />
          <DateRow
            field={{ state: { value, meta }, handleChange: field.handleChange }}
            label="Return date"
          />
        </>
      )}
    </>
  );
}

type DetailsSectionProps = { form: SchemaForm<JourneyFormValues>; canAddReturn: boolean };

/** The purpose and the dates. */
export function DetailsSection({ form, canAddReturn }: DetailsSectionProps): ReactElement {
  /** A same-day return moves with the outward date. */
  function changeDate(date: CalendarDate): void {
    const previousValues = form.state.values;
    form.setFieldValue('date', date);

    if (previousValues.returnDate === previousValues.date) {
      form.setFieldValue('returnDate', date);
    }
  }

  return (
    <>
      <RowGroup>
        <form.Field name="purpose">
          {(field) => (
            <TextRow field={field} label="Purpose" placeholder="Reason for the journey" />
          )}
        </form.Field>
        <form.Field name="date">
          {(field) => (
            <DateRow field={{ state: field.state, handleChange: changeDate }} label="Date" />
          )}
        </form.Field>
        {canAddReturn && (
          <form.Field name="returnDate">
            {(field) => (
              <ReturnRows field={field} getOutwardDate={() => form.getFieldValue('date')} />
            )}
          </form.Field>
        )}
      </RowGroup>
      <Text size="secondary" color="text-muted" className="px-1 pt-2">
        Duty travel only, not ordinary commuting.
      </Text>
    </>
  );
}
