import { z } from 'zod';

import { MAX_EVENT_DAY_COUNT, MAX_EVENT_NAME_LENGTH } from '@/config/limits';
import { amountSchema, optionalAmountSchema } from '@/lib/amount-schema';
import { formatCount } from '@/lib/count-format';
import { RATE_LABELS } from '@/lib/database/schema/rates';

import { countEventDays } from '../event-dates';
import type { EventInput } from '../mutations';

/** By default zod skips an object's refinements while any of its fields is invalid. */
const END_DATE_CHECK = { path: ['endDate'], when: () => true };

export const eventFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Give the event a name')
      .max(MAX_EVENT_NAME_LENGTH, `Use no more than ${MAX_EVENT_NAME_LENGTH} characters`),
    countryCode: z.string().min(1, 'Choose a country'),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    dailyRate: z.string().trim().min(1, 'Enter the daily rate').pipe(amountSchema),
    rateLabel: z.enum(RATE_LABELS),
    /** True while the rate is one that this form looked up, so that it follows the start date. */
    isRateAutomatic: z.boolean(),
    claimLimit: optionalAmountSchema,
  })
  .refine((values) => values.startDate <= values.endDate, {
    ...END_DATE_CHECK,
    message: 'The end date can’t be before the start date',
  })
  .refine((values) => countEventDays(values) <= MAX_EVENT_DAY_COUNT, {
    ...END_DATE_CHECK,
    message: `An event can last up to ${formatCount(MAX_EVENT_DAY_COUNT, 'day')}`,
  })
  .transform((values): EventInput => ({
    name: values.name,
    countryCode: values.countryCode,
    startDate: values.startDate,
    endDate: values.endDate,
    dailyRatePence: values.dailyRate,
    rateLabel: values.rateLabel,
    claimLimitPence: values.claimLimit,
  }));

export type EventFormValues = z.input<typeof eventFormSchema>;
