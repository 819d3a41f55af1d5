import type { Timestamp } from '@/lib/calendar-date';
import type { QueryRunner } from '@/lib/database/database';
import { readerSettings, type ReaderSettingsRecord } from '@/lib/database/schema/reader-settings';

export type Provider = Pick<ReaderSettingsRecord, 'endpoint' | 'model'>;

const DEFAULT_SETTINGS: ReaderSettingsRecord = {
  id: 1,
  aiEnabled: false,
  aiConsentAt: null,
  endpoint: '',
  model: '',
};

export async function getReaderSettings(runner: QueryRunner): Promise<ReaderSettingsRecord> {
  const [settings] = await runner.select().from(readerSettings);
  return settings ?? DEFAULT_SETTINGS;
}

async function upsertSettings(
  runner: QueryRunner,
  changes: Partial<ReaderSettingsRecord>,
): Promise<void> {
  await runner
    .insert(readerSettings)
    .values({ ...DEFAULT_SETTINGS, ...changes })
    .onConflictDoUpdate({ target: readerSettings.id, set: changes });
}

/** Records `now` as the consent time, or clears that time when `aiEnabled` is false. */
export function setAiEnabled(
  runner: QueryRunner,
  aiEnabled: boolean,
  now: Timestamp,
): Promise<void> {
  return upsertSettings(runner, { aiEnabled, aiConsentAt: aiEnabled ? now : null });
}

export function updateProvider(runner: QueryRunner, { endpoint, model }: Provider): Promise<void> {
  return upsertSettings(runner, { endpoint, model });
}
