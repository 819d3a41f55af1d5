import { and, eq, inArray } from 'drizzle-orm';

import type { StatusChange } from '@/components/use-status-change';
import type { QueryRunner } from '@/lib/database/database';
import {
  type JourneyRecord,
  journeys,
  type TaxYearPaymentRecord,
  taxYearPayments,
} from '@/lib/database/schema/journeys';
import type { Services } from '@/lib/services/types';

export type JourneyInput = Omit<JourneyRecord, 'id' | 'createdAt'>;

/** Inserts all of `inputs` or none. Their createdAt values keep their order within one date. */
export async function createJourneys(
  { database, clock, generateId }: Services,
  inputs: readonly JourneyInput[],
): Promise<void> {
  const nowMs = clock.getNow().getTime();
  const records = inputs.map((input, index) => ({
    ...input,
    id: generateId(),
    createdAt: new Date(nowMs + index).toISOString(),
  }));

  await database.insert(journeys).values(records);
}

export async function updateJourney(
  runner: QueryRunner,
  id: string,
  input: JourneyInput,
): Promise<void> {
  await runner.update(journeys).set(input).where(eq(journeys.id, id));
}

export async function deleteJourney(runner: QueryRunner, id: string): Promise<void> {
  await runner.delete(journeys).where(eq(journeys.id, id));
}

/** Updates only the selected journeys that still have `fromStatus`, and returns their ids. */
export async function updateJourneyStatus(
  runner: QueryRunner,
  { selection, fromStatus, toStatus }: StatusChange,
): Promise<string[]> {
  const updatedRows = await runner
    .update(journeys)
    .set({ status: toStatus })
    .where(and(inArray(journeys.id, selection.ids), eq(journeys.status, fromStatus)))
    .returning({ id: journeys.id });

  return updatedRows.map((row) => row.id);
}

export async function saveOtherPayments(
  runner: QueryRunner,
  payments: TaxYearPaymentRecord,
): Promise<void> {
  await runner
    .insert(taxYearPayments)
    .values(payments)
    .onConflictDoUpdate({ target: taxYearPayments.taxYear, set: payments });
}
