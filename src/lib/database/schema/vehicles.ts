import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_REGISTRATION_LENGTH, MAX_VEHICLE_LABEL_LENGTH } from '@/config/limits';

import { checkLength, checkOneOf } from '../constraints';

export const VEHICLE_KINDS = ['carOrVan', 'motorcycle', 'bicycle'] as const;
export const FUEL_TYPES = ['petrol', 'diesel', 'hybrid', 'electric', 'other'] as const;

export type VehicleKind = (typeof VEHICLE_KINDS)[number];

export const vehicles = sqliteTable(
  'vehicles',
  {
    id: text('id').primaryKey(),
    label: text('label').notNull(),
    kind: text('kind', { enum: VEHICLE_KINDS }).notNull(),
    /** Null for a bicycle, as is fuelType. */
    registration: text('registration'),
    fuelType: text('fuel_type', { enum: FUEL_TYPES }),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    checkLength(table.label, 1, MAX_VEHICLE_LABEL_LENGTH),
    checkOneOf(table.kind, VEHICLE_KINDS),
    checkLength(table.registration, 1, MAX_REGISTRATION_LENGTH),
    checkOneOf(table.fuelType, FUEL_TYPES),
  ],
);

export type VehicleRecord = typeof vehicles.$inferSelect;
