import type { SchemaForm } from '@/components/form/use-form-controller';
import { type DailyRate, findDailyRate, type RateCatalog } from '@/features/rates/rate-lookup';
import type { CalendarDate } from '@/lib/calendar-date';
import type { EventRecord } from '@/lib/database/schema/events';
import { formatPence } from '@/lib/money';

import type { EventFormValues } from './event-form-schema';

export type EventFormApi = SchemaForm<EventFormValues>;

function getRateValues(
  rate: DailyRate | undefined,
): Pick<EventFormValues, 'dailyRate' | 'rateLabel'> {
  return {
    dailyRate: rate ? formatPence(rate.dailyRatePence) : '',
    rateLabel: rate?.rateLabel ?? 'manual',
  };
}

export function getNewEventValues(
  catalog: RateCatalog,
  countryCode: string,
  today: CalendarDate,
): EventFormValues {
  return {
    name: '',
    countryCode,
    startDate: today,
    endDate: today,
    ...getRateValues(findDailyRate(catalog, countryCode, today)),
    isRateAutomatic: true,
    claimLimit: '',
  };
}

/** A saved event keeps its own rate, whatever the table holds now. */
export function getSavedEventValues(event: EventRecord): EventFormValues {
  return {
    name: event.name,
    countryCode: event.countryCode,
    startDate: event.startDate,
    endDate: event.endDate,
    ...getRateValues(event),
    isRateAutomatic: false,
    claimLimit: event.claimLimitPence === null ? '' : formatPence(event.claimLimitPence),
  };
}

/** Replaces the form's rate with the one for its country and start date. */
export function fillDailyRate(form: EventFormApi, catalog: RateCatalog): void {
  const { countryCode, startDate } = form.state.values;
  const { dailyRate, rateLabel } = getRateValues(findDailyRate(catalog, countryCode, startDate));

  // The field's listener would mark the rate as typed by the user.
  form.setFieldValue('dailyRate', dailyRate, { dontRunListeners: true });
  form.setFieldValue('rateLabel', rateLabel);
  form.setFieldValue('isRateAutomatic', true);
}

export function markRateAsManual(form: EventFormApi): void {
  form.setFieldValue('rateLabel', 'manual');
  form.setFieldValue('isRateAutomatic', false);
}

/** A rate typed before any country was chosen is kept. One for a previous country is replaced. */
export function changeCountry(form: EventFormApi, catalog: RateCatalog, countryCode: string): void {
  const previousValues = form.state.values;
  form.setFieldValue('countryCode', countryCode);

  if (previousValues.isRateAutomatic || previousValues.countryCode !== '') {
    fillDailyRate(form, catalog);
  }
}

export function applyStartDate(form: EventFormApi, catalog: RateCatalog): void {
  const { startDate, endDate, isRateAutomatic } = form.state.values;

  if (endDate < startDate) {
    form.setFieldValue('endDate', startDate);
  }
  if (isRateAutomatic) {
    fillDailyRate(form, catalog);
  }
}
