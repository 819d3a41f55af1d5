import { eq, getTableColumns } from 'drizzle-orm';

import type { QueryRunner } from '@/lib/database/database';
import { journeys } from '@/lib/database/schema/journeys';
import { type VehicleRecord, vehicles } from '@/lib/database/schema/vehicles';

export type VehicleInput = Omit<VehicleRecord, 'id' | 'createdAt'>;

export type VehicleWithJourneyCount = VehicleRecord & { journeyCount: number };

const JOURNEY_CONDITION = eq(journeys.vehicleId, vehicles.id);

const CREATION_ORDER_COLUMNS = [vehicles.createdAt, vehicles.id];

export function listVehicles(runner: QueryRunner): Promise<VehicleRecord[]> {
  return runner
    .select()
    .from(vehicles)
    .orderBy(...CREATION_ORDER_COLUMNS);
}

export function listVehiclesWithJourneyCount(
  runner: QueryRunner,
): Promise<VehicleWithJourneyCount[]> {
  return runner
    .select({
      ...getTableColumns(vehicles),
      journeyCount: runner.$count(journeys, JOURNEY_CONDITION),
    })
    .from(vehicles)
    .orderBy(...CREATION_ORDER_COLUMNS);
}

export async function insertVehicle(runner: QueryRunner, vehicle: VehicleRecord): Promise<void> {
  await runner.insert(vehicles).values(vehicle);
}

export async function updateVehicle(
  runner: QueryRunner,
  id: string,
  input: VehicleInput,
): Promise<void> {
  await runner.update(vehicles).set(input).where(eq(vehicles.id, id));
}

/** The foreign key rejects the deletion of a vehicle that has journeys. */
export async function deleteVehicle(runner: QueryRunner, id: string): Promise<void> {
  await runner.delete(vehicles).where(eq(vehicles.id, id));
}
