import { z } from 'zod';

import * as limits from '@/config/limits';
import { countDaysBetween } from '@/lib/calendar-date';
import { CLAIM_STATUSES } from '@/lib/claim-status';
import { CLAIM_CATEGORIES } from '@/lib/database/schema/claims';
import { RATE_LABELS, TABLE_RATE_LABELS } from '@/lib/database/schema/rates';
import { AI_FAILURE_REASONS, AI_STATES } from '@/lib/database/schema/receipts';
import { FUEL_TYPES, VEHICLE_KINDS } from '@/lib/database/schema/vehicles';

import type { TableRows } from './tables';

/** An id becomes a route segment, and a file name becomes a path segment. */
const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const fileNameSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/);

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
const penceSchema = z.int().min(1).max(limits.MAX_AMOUNT_PENCE);
const dateSchema = z.iso.date();
const timestampSchema = z.iso.datetime();

/** SQLite's length() stops at a NUL character, so text that starts with one has length 0. */
function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[^\0]/);
}

const allowanceRateSchema = z.object({
  countryCode: countryCodeSchema,
  effectiveFrom: dateSchema,
  countryName: z.string(),
  dailyRatePence: penceSchema,
  rateLabel: z.enum(TABLE_RATE_LABELS),
  referenceCity: z.string().nullable(),
});

const rateTableInfoSchema = z.object({
  id: z.literal(1),
  version: z.string(),
  isBuiltIn: z.boolean(),
});

const customRateSchema = z.object({
  countryCode: countryCodeSchema,
  dailyRatePence: penceSchema,
  updatedAt: timestampSchema,
});

const eventSchema = z
  .object({
    id: idSchema,
    name: createRequiredTextSchema(limits.MAX_EVENT_NAME_LENGTH),
    countryCode: countryCodeSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    dailyRatePence: penceSchema,
    rateLabel: z.enum(RATE_LABELS),
    claimLimitPence: penceSchema.nullable(),
    excludedDates: z.array(dateSchema),
    createdAt: timestampSchema,
  })
  .refine(
    ({ startDate, endDate }) =>
      startDate <= endDate && countDaysBetween(startDate, endDate) < limits.MAX_EVENT_DAY_COUNT,
    { path: ['endDate'] },
  );

const claimSchema = z.object({
  id: idSchema,
  eventId: idSchema.nullable(),
  date: dateSchema,
  category: z.enum(CLAIM_CATEGORIES),
  description: z.string().max(limits.MAX_CLAIM_DESCRIPTION_LENGTH),
  amountPence: penceSchema,
  status: z.enum(CLAIM_STATUSES),
  submittedAt: timestampSchema.nullable(),
  paidAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});

const receiptSchema = z.object({
  id: idSchema,
  claimId: idSchema,
  fileName: fileNameSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  aiState: z.enum(AI_STATES),
  aiTotalHundredths: z.int().nonnegative().nullable(),
  aiCurrency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  aiFailureReason: z.enum(AI_FAILURE_REASONS).nullable(),
  createdAt: timestampSchema,
});

const vehicleSchema = z.object({
  id: idSchema,
  label: createRequiredTextSchema(limits.MAX_VEHICLE_LABEL_LENGTH),
  kind: z.enum(VEHICLE_KINDS),
  registration: createRequiredTextSchema(limits.MAX_REGISTRATION_LENGTH).nullable(),
  fuelType: z.enum(FUEL_TYPES).nullable(),
  createdAt: timestampSchema,
});

const journeySchema = z.object({
  id: idSchema,
  date: dateSchema.refine((date) => date >= limits.MIN_JOURNEY_DATE),
  fromLocation: createRequiredTextSchema(limits.MAX_JOURNEY_LOCATION_LENGTH),
  startPostcode: z.string().nullable(),
  toLocation: createRequiredTextSchema(limits.MAX_JOURNEY_LOCATION_LENGTH),
  endPostcode: z.string().nullable(),
  purpose: createRequiredTextSchema(limits.MAX_JOURNEY_PURPOSE_LENGTH),
  distanceTenthsOfMile: z.int().min(1).max(limits.MAX_JOURNEY_TENTHS_OF_MILE),
  vehicleId: idSchema,
  mmaPencePer100Miles: z.int().min(0).max(limits.MAX_MMA_PENCE_PER_100_MILES),
  eventId: idSchema.nullable(),
  status: z.enum(CLAIM_STATUSES),
  createdAt: timestampSchema,
});

const taxYearPaymentSchema = z.object({
  taxYear: z.string().regex(/^\d{4}-\d{2}$/),
  otherPaymentsPence: z.int().min(0).max(limits.MAX_AMOUNT_PENCE),
});

/** Mirrors the database's NOT NULL and CHECK constraints. A parent precedes its child tables. */
export const tablesSchema = z.object({
  allowanceRates: z.array(allowanceRateSchema),
  rateTableInfo: z.array(rateTableInfoSchema),
  customRates: z.array(customRateSchema),
  events: z.array(eventSchema),
  claims: z.array(claimSchema),
  receipts: z.array(receiptSchema),
  vehicles: z.array(vehicleSchema),
  journeys: z.array(journeySchema),
  taxYearPayments: z.array(taxYearPaymentSchema),
}) satisfies z.ZodType<TableRows>;

export const TABLE_NAMES = tablesSchema.keyof().options;
