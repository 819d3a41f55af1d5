import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  MAX_AMOUNT_PENCE,
  MAX_JOURNEY_LOCATION_LENGTH,
  MAX_JOURNEY_PURPOSE_LENGTH,
  MAX_JOURNEY_TENTHS_OF_MILE,
  MAX_MMA_PENCE_PER_100_MILES,
} from '@/config/limits';
import { CLAIM_STATUSES } from '@/lib/claim-status';

import { checkCalendarDate, checkInteger, checkLength, checkOneOf } from '../constraints';
import { events } from './events';
import { vehicles } from './vehicles';

export const journeys = sqliteTable(
  'journeys',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    fromLocation: text('from_location').notNull(),
    startPostcode: text('start_postcode'),
    toLocation: text('to_location').notNull(),
    endPostcode: text('end_postcode'),
    purpose: text('purpose').notNull(),
    distanceTenthsOfMile: integer('distance_tenths_of_mile').notNull(),
    vehicleId: text('vehicle_id')
      .notNull()
      .references(() => vehicles.id, { onDelete: 'restrict' }),
    /** 25p a mile is 2500. */
    mmaPencePer100Miles: integer('mma_pence_per_100_miles').notNull(),
    // The log is tax evidence, so a journey is kept when its event is deleted.
    eventId: text('event_id').references(() => events.id, { onDelete: 'set null' }),
    status: text('status', { enum: CLAIM_STATUSES }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('journeys_by_date').on(table.date, table.createdAt, table.id),
    index('journeys_by_vehicle').on(table.vehicleId),
    index('journeys_by_event').on(table.eventId),
    checkCalendarDate(table.date),
    checkLength(table.fromLocation, 1, MAX_JOURNEY_LOCATION_LENGTH),
    checkLength(table.toLocation, 1, MAX_JOURNEY_LOCATION_LENGTH),
    checkLength(table.purpose, 1, MAX_JOURNEY_PURPOSE_LENGTH),
    checkInteger(table.distanceTenthsOfMile, 1, MAX_JOURNEY_TENTHS_OF_MILE),
    checkInteger(table.mmaPencePer100Miles, 0, MAX_MMA_PENCE_PER_100_MILES),
    checkOneOf(table.status, CLAIM_STATUSES),
  ],
);

export type JourneyRecord = typeof journeys.$inferSelect;

/** Lump sums received towards a tax year's journeys, such as Home to Duty pay. */
export const taxYearPayments = sqliteTable(
  'tax_year_payments',
  {
    taxYear: text('tax_year').primaryKey(),
    otherPaymentsPence: integer('other_payments_pence').notNull(),
  },
  (table) => [checkInteger(table.otherPaymentsPence, 0, MAX_AMOUNT_PENCE)],
);

export type TaxYearPaymentRecord = typeof taxYearPayments.$inferSelect;
