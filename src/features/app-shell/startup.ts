import { recoverInterruptedWork } from '@/features/claims/form/recovery';
import { installBuiltInRates } from '@/features/rates/built-in-rates';
import { applyStoredAppearance } from '@/features/settings/appearance';
import { migrateDatabase } from '@/lib/database/migrate';
import type { Services } from '@/lib/services/types';
import { clearTemporaryFiles } from '@/lib/temporary-files';

/** Runs before the first screen. Every step is safe to repeat after a failure. */
export async function runStartupTasks(services: Services): Promise<void> {
  applyStoredAppearance(services.flagStore);

  // This comes first, because it can free the space that a migration needs.
  await clearTemporaryFiles(services.fileStore);
  await migrateDatabase(services.database);
  await installBuiltInRates(services.database);
  await recoverInterruptedWork(services);

  // The iOS Keychain keeps items after an uninstall, and a new install must not inherit the key.
  if (services.flagStore.getFlag('onboardedAt') === null) {
    await services.secretStore.deleteApiKey();
  }
}
