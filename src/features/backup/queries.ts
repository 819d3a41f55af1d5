import { sql } from 'drizzle-orm';

import type { QueryRunner } from '@/lib/database/database';
import { claims } from '@/lib/database/schema/claims';
import { events } from '@/lib/database/schema/events';
import { journeys } from '@/lib/database/schema/journeys';

export async function hasRecords(runner: QueryRunner): Promise<boolean> {
  const [row] = await runner.values<[number]>(
    sql`select exists (select 1 from ${events})
            or exists (select 1 from ${claims})
            or exists (select 1 from ${journeys})`,
  );

  return row?.[0] === 1;
}
