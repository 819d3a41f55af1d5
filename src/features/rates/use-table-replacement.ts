import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/lib/services/context';

import { getBuiltInRateTable } from './built-in-rates';
import { replaceRateTable } from './queries';
import { pickRateTable } from './rate-file';
import type { RateTable } from './rate-table';

type RateTableSource = 'file' | 'builtIn';

type TableReplacement = {
  /** A valid table that awaits confirmation. */
  replacement: RateTable | undefined;
  isBusy: boolean;
  error: Error | null;
  loadReplacement: (source: RateTableSource) => void;
  confirmReplacement: () => void;
  cancelReplacement: () => void;
};

export function useTableReplacement(): TableReplacement {
  const services = useServices();

  const loadMutation = useMutation({
    mutationFn: async (source: RateTableSource) =>
      source === 'file' ? pickRateTable(services) : getBuiltInRateTable(),
  });

  const saveMutation = useMutation({
    mutationFn: (table: RateTable & { isBuiltIn: boolean }) =>
      replaceRateTable(services.database, table),
    onSuccess(_result, table) {
      services.playHaptic('success');
      showToast({ message: `Now using table ${table.version}` });
    },
  });

  const replacement = loadMutation.data ?? undefined;

  function loadReplacement(source: RateTableSource): void {
    saveMutation.reset();
    loadMutation.mutate(source);
  }

  function confirmReplacement(): void {
    if (replacement) {
      saveMutation.mutate({ ...replacement, isBuiltIn: loadMutation.variables === 'builtIn' });
      loadMutation.reset();
    }
  }

  return {
    replacement,
    isBusy: loadMutation.isPending || saveMutation.isPending,
    error: loadMutation.error ?? saveMutation.error,
    loadReplacement,
    confirmReplacement,
    cancelReplacement: loadMutation.reset,
  };
}
