import { z } from 'zod';

import {
  MAX_JOURNEY_LOCATION_LENGTH,
  MAX_JOURNEY_PURPOSE_LENGTH,
  MAX_JOURNEY_TENTHS_OF_MILE,
  MAX_MMA_PENCE_PER_100_MILES,
  MIN_JOURNEY_DATE,
} from '@/config/limits';
import { CLAIM_STATUSES } from '@/lib/claim-status';
import { formatDateWithYear } from '@/lib/date-format';

import { formatMileCount, parseMiles } from '../distance';
import { formatMmaRate, parseMmaRate } from '../mma';
import { parsePostcode } from '../postcode';

/** A rate between 0 and 1p, such as "0.25", is almost certainly pounds typed instead of pence. */
const MIN_NONZERO_MMA_PENCE_PER_100_MILES = 100;

function createTextSchema(requiredMessage: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer`);
}

/** Blank text gives null, because an overseas site may have no postcode. */
const postcodeSchema = z
  .string()
  .refine(
    (text) => text.trim() === '' || parsePostcode(text) !== null,
    'Type a full UK postcode, like SP9 7AB, or leave it blank',
  )
  .transform(parsePostcode);

const milesSchema = z
  .string()
  .trim()
  .min(1, 'Enter the miles')
  .transform(parseMiles)
  .pipe(
    z
      .number('Type miles to one decimal place, like 12.5 or 1200')
      .positive('Enter more than 0 miles')
      .max(
        MAX_JOURNEY_TENTHS_OF_MILE,
        `Enter no more than ${formatMileCount(MAX_JOURNEY_TENTHS_OF_MILE)}`,
      ),
  );

const mmaRateSchema = z
  .string()
  .trim()
  .min(1, 'Enter the rate, or 0 if no MMA is paid')
  .transform(parseMmaRate)
  .pipe(
    z
      .number('Type pence a mile, like 25 or 18.75')
      .max(
        MAX_MMA_PENCE_PER_100_MILES,
        `Enter no more than ${formatMmaRate(MAX_MMA_PENCE_PER_100_MILES)} a mile`,
      )
      .refine(
        (rate) => rate === 0 || rate >= MIN_NONZERO_MMA_PENCE_PER_100_MILES,
        'Type the rate in pence, not pounds: 25 for £0.25',
      ),
  );

/** The fields from which the form shows the payment while the user types. */
export const paymentSchema = z.object({ miles: milesSchema, mmaRate: mmaRateSchema });

export const journeySchema = paymentSchema
  .extend({
    date: z
      .string()
      .refine(
        (date) => date >= MIN_JOURNEY_DATE,
        `Choose ${formatDateWithYear(MIN_JOURNEY_DATE)} or later`,
      ),
    purpose: createTextSchema('Enter the reason for the journey', MAX_JOURNEY_PURPOSE_LENGTH),
    fromLocation: createTextSchema('Enter where you started', MAX_JOURNEY_LOCATION_LENGTH),
    startPostcode: postcodeSchema,
    toLocation: createTextSchema('Enter where you went', MAX_JOURNEY_LOCATION_LENGTH),
    endPostcode: postcodeSchema,
    vehicleId: z.string().min(1, 'Add the vehicle that you used'),
    /** Null for a one-way journey. */
    returnDate: z.string().nullable(),
    eventId: z.string().nullable(),
    status: z.enum(CLAIM_STATUSES),
  })
  .refine(({ date, returnDate }) => returnDate === null || returnDate >= date, {
    path: ['returnDate'],
    error: 'The return can’t be before the outward journey',
  })
  .transform(({ miles, mmaRate, returnDate, ...fields }) => ({
    journey: { ...fields, distanceTenthsOfMile: miles, mmaPencePer100Miles: mmaRate },
    returnDate,
  }));

export type JourneyFormValues = z.input<typeof journeySchema>;

export type JourneySubmission = z.output<typeof journeySchema>;
