import { desc, eq } from 'drizzle-orm';

import type { QueryRunner } from '@/lib/database/database';
import { type JourneyRecord, journeys } from '@/lib/database/schema/journeys';

import { type JourneyLocation, type KnownRoute, listKnownLocations } from './known-routes';

/** Bounds the time that the form takes to open, whatever the size of the log. */
const HISTORY_JOURNEY_COUNT = 300;

/** `routes` and `locations` are newest first. */
export type JourneyHistory = {
  routes: KnownRoute[];
  locations: JourneyLocation[];
  lastVehicleId: string | undefined;
};

export async function getJourney(runner: QueryRunner, id: string): Promise<JourneyRecord | null> {
  const journey = await runner.select().from(journeys).where(eq(journeys.id, id)).get();

  return journey ?? null;
}

export async function getJourneyHistory(runner: QueryRunner): Promise<JourneyHistory> {
  const { fromLocation, startPostcode, toLocation, endPostcode, distanceTenthsOfMile, vehicleId } =
    journeys;

  const routes = await runner
    .select({
      fromLocation,
      startPostcode,
      toLocation,
      endPostcode,
      distanceTenthsOfMile,
      vehicleId,
    })
    .from(journeys)
    .orderBy(desc(journeys.date), desc(journeys.createdAt))
    .limit(HISTORY_JOURNEY_COUNT);

  return { routes, locations: listKnownLocations(routes), lastVehicleId: routes[0]?.vehicleId };
}
