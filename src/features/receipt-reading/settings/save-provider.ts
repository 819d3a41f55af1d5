import type { Services } from '@/lib/services/types';

import type { ProviderInput } from './provider-schema';
import { isSameOrigin } from '../endpoint';
import { getReaderSettings, updateProvider } from '../queries';

/**
 * Deletes the old key before a new origin is written, and stores the new key after it, so that no
 * failure between the steps leaves a key paired with another provider's endpoint.
 */
export async function saveProvider(
  { database, secretStore }: Services,
  { endpoint, model, apiKey }: ProviderInput,
): Promise<void> {
  const storedSettings = await getReaderSettings(database);
  if (!isSameOrigin(storedSettings.endpoint, endpoint)) {
    await secretStore.deleteApiKey();
  }

  await updateProvider(database, { endpoint, model });

  if (apiKey !== null) {
    await secretStore.setApiKey(apiKey);
  }
}
