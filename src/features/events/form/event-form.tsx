import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AmountRow } from '@/components/form/amount-row';
import { DateRow } from '@/components/form/date-row';
import { FormScreen } from '@/components/form/form-screen';
import { TextRow } from '@/components/form/text-row';
import { useFormController } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { CountryPickerRow } from '@/features/rates/country-picker-row';
import { RateBadge } from '@/features/rates/rate-badge';
import type { RateCatalog } from '@/features/rates/rate-lookup';
import type { EventRecord } from '@/lib/database/schema/events';

import { DeleteEventButton } from './delete-event-button';
import { EntitlementPreview } from './entitlement-preview';
import { eventFormSchema, type EventFormValues } from './event-form-schema';
import {
  applyStartDate,
  changeCountry,
  fillDailyRate,
  markRateAsManual,
} from './event-form-values';
import { RateHint } from './rate-hint';
import { useSaveEvent } from '../hooks';
import { OverlapNotice } from '../overlap-notice';

type EventFormProps = {
  /** Null for a new event. */
  event: EventRecord | null;
  catalog: RateCatalog;
  title: string;
  defaultValues: EventFormValues;
  onSaved: (eventId: string) => void;
};

export function EventForm({
  event,
  catalog,
  title,
  defaultValues,
  onSaved,
}: EventFormProps): ReactElement {
  const eventId = event?.id ?? null;
  const { mutateAsync: saveEvent } = useSaveEvent(eventId);
  const controller = useFormController({
    defaultValues,
    schema: eventFormSchema,
    save: saveEvent,
    onSaved,
  });
  const { form } = controller;
  const values = useStore(form.store, (state) => state.values);

  return (
    <FormScreen
      controller={controller}
      title={title}
      saveLabel="Save event"
      headerAction={
        event && <DeleteEventButton eventId={event.id} allowExit={controller.allowExit} />
      }
    >
      <SectionHeader title="Name" isFirst />
      <RowGroup>
        <form.Field name="name">
          {(field) => (
            <TextRow
              field={field}
              label="Name"
              isLabelHidden
              placeholder="Exercise, course or deployment"
              autoCapitalize="words"
            />
          )}
        </form.Field>
      </RowGroup>

      <SectionHeader title="Where and when" />
      <RowGroup>
        <form.Field name="countryCode">
          {(field) => (
            <CountryPickerRow
              field={field}
              rateDate={values.startDate}
              onChange={(countryCode) => changeCountry(form, catalog, countryCode)}
            />
          )}
        </form.Field>
        <form.Field name="startDate" listeners={{ onChange: () => applyStartDate(form, catalog) }}>
          {(field) => <DateRow field={field} label="Start date" />}
        </form.Field>
        <form.Field name="endDate">
          {(field) => <DateRow field={field} label="End date" />}
        </form.Field>
      </RowGroup>

      <SectionHeader title="Allowance" />
      <View className="gap-3">
        <RowGroup>
          <form.Field name="dailyRate" listeners={{ onChange: () => markRateAsManual(form) }}>
            {(field) => (
              <AmountRow
                field={field}
                label="Daily rate"
                placeholder="£0.00"
                accessory={values.dailyRate !== '' && <RateBadge rateLabel={values.rateLabel} />}
              />
            )}
          </form.Field>
          <form.Field name="claimLimit">
            {(field) => <AmountRow field={field} label="Claim limit" placeholder="Optional" />}
          </form.Field>
        </RowGroup>
        <RateHint values={values} catalog={catalog} onReset={() => fillDailyRate(form, catalog)} />
        <EntitlementPreview values={values} excludedDates={event?.excludedDates ?? []} />
        <OverlapNotice dates={values} eventId={eventId} />
      </View>
    </FormScreen>
  );
}
