import type { Database } from '@/lib/database/database';

export async function installBuiltInRates(_database: Database): Promise<void> {}
