import type { ReaderSettingsRecord } from '@/lib/database/schema/reader-settings';
import type { SecretStore, Services } from '@/lib/services/types';

import { getReaderSettings, type Provider } from './queries';

/** `incomplete` is on, but without an endpoint, a model or a readable key. */
export type ReaderStatus = 'off' | 'incomplete' | 'ready';

export type KeyState = 'stored' | 'missing' | 'unreadable';

/** Never holds the key itself, so that the key stays out of the query cache. */
export type ReaderSetup = ReaderSettingsRecord & { keyState: KeyState };

/** A secure store read rejects on a locked iPhone, or after Android invalidates its Keystore. */
async function getKeyState(secretStore: SecretStore): Promise<KeyState> {
  try {
    return (await secretStore.getApiKey()) === null ? 'missing' : 'stored';
  } catch {
    return 'unreadable';
  }
}

export async function getReaderSetup({ database, secretStore }: Services): Promise<ReaderSetup> {
  const [settings, keyState] = await Promise.all([
    getReaderSettings(database),
    getKeyState(secretStore),
  ]);

  return { ...settings, keyState };
}

export function isProviderSet({ endpoint, model }: Provider): boolean {
  return endpoint !== '' && model !== '';
}

export function isSetupComplete(setup: ReaderSetup): boolean {
  return isProviderSet(setup) && setup.keyState === 'stored';
}

export function getReaderStatus(setup: ReaderSetup): ReaderStatus {
  if (!setup.aiEnabled) {
    return 'off';
  }

  return isSetupComplete(setup) ? 'ready' : 'incomplete';
}
