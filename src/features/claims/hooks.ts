import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type AdvanceStatus, useStatusChange } from '@/components/use-status-change';
import { type PagedQuery, usePagedQuery } from '@/lib/paged-query';
import { useServices } from '@/lib/services/context';
import { useToday } from '@/lib/today';

import {
  type ClaimFilter,
  type ClaimListItem,
  type DueDrafts,
  type EventSelection,
  getDueDrafts,
  getStatusTotals,
  listClaims,
  type StatusTotals,
  updateClaimStatus,
} from './queries';

type ClaimsSummary = {
  totals: StatusTotals;
  dueDrafts: DueDrafts | null;
  hasClaims: boolean;
};

export function useClaimList(filter: ClaimFilter, searchText: string): PagedQuery<ClaimListItem> {
  const { database } = useServices();
  const criteria = { filter, searchText, today: useToday() };

  return usePagedQuery(['claims', 'list', criteria], (range) =>
    listClaims(database, criteria, range),
  );
}

export function useClaimsSummary(): UseQueryResult<ClaimsSummary> {
  const { database } = useServices();
  const today = useToday();

  return useQuery({
    queryKey: ['claims', 'summary', today],
    queryFn: async () => {
      const [totals, dueDrafts] = await Promise.all([
        getStatusTotals(database),
        getDueDrafts(database, today),
      ]);

      return { totals, dueDrafts, hasClaims: Object.values(totals).some((pence) => pence > 0) };
    },
  });
}

export function useAdvanceClaimStatus(): AdvanceStatus<EventSelection> {
  const { database, clock } = useServices();

  return useStatusChange<EventSelection>('claim', (change) =>
    updateClaimStatus(database, change, clock.getNow().toISOString()),
  );
}
