import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useConfirmation } from '@/components/ui/confirmation';
import { showToast } from '@/components/ui/toast';
import { formatCount } from '@/lib/count-format';
import { useServices } from '@/lib/services/context';

import { getBuiltInRateTable } from './built-in-rates';
import { type RateTableSummary, replaceRateTable } from './queries';
import { pickRateTable } from './rate-file';
import { countCountries } from './rate-table';

type RateTableSource = 'file' | 'builtIn';

function describeTable(version: string, countryCount: number): string {
  return `${version} (${formatCount(countryCount, 'country', 'countries')})`;
}

/** Validates the new table, confirms what it replaces, then stores it. */
export function useReplaceRateTable(
  current: RateTableSummary,
): UseMutationResult<void, Error, RateTableSource> {
  const services = useServices();
  const requestConfirmation = useConfirmation();

  async function replaceTable(source: RateTableSource): Promise<void> {
    const isBuiltIn = source === 'builtIn';
    const table = isBuiltIn ? getBuiltInRateTable() : await pickRateTable(services);
    if (table === null) {
      return;
    }

    const currentDescription = describeTable(current.version, current.countryCount);
    const newDescription = describeTable(table.version, countCountries(table));
    const isConfirmed = await requestConfirmation({
      title: 'Replace the rate table?',
      message: `Table ${currentDescription} will be replaced by ${newDescription}. Your own rates and your events stay as they are.`,
      confirmLabel: 'Replace table',
      confirmVariant: 'primary',
    });
    if (!isConfirmed) {
      return;
    }

    await replaceRateTable(services.database, { ...table, isBuiltIn });
    services.playHaptic('success');
    showToast({ message: `Now using table ${table.version}` });
  }

  return useMutation({ mutationFn: replaceTable });
}
