import type { ListSection } from '@/components/ui/section-list';
import { CLAIM_STATUSES, type ClaimStatus, getNextStatus, STATUS_LABELS } from '@/lib/claim-status';
import type { QueryRunner } from '@/lib/database/database';
import { formatPence } from '@/lib/money';
import { type PagedQuery, type PageRange, usePagedQuery } from '@/lib/paged-query';
import { useServices } from '@/lib/services/context';

import { useAdvanceClaimStatus } from './hooks';
import { type ClaimListItem, getStatusTotals, listEventClaims } from './queries';

type EventClaimSections = {
  sections: ListSection<ClaimListItem>[];
  query: PagedQuery<ClaimListItem>;
};

/** Each row carries its section's subtotal, so that rows and headers load, fail and refresh together. */
async function loadPage(
  runner: QueryRunner,
  eventId: string,
  range: PageRange,
): Promise<(ClaimListItem & { subtotalPence: number })[]> {
  const [rows, totals] = await Promise.all([
    listEventClaims(runner, eventId, range),
    getStatusTotals(runner, eventId),
  ]);

  return rows.map((row) => ({ ...row, subtotalPence: totals[row.status] }));
}

/** An event's claims, in one section for each status that has any. */
export function useEventClaimSections(eventId: string): EventClaimSections {
  const { database } = useServices();
  const advanceStatus = useAdvanceClaimStatus();
  const query = usePagedQuery(['claims', 'event', eventId], (range) =>
    loadPage(database, eventId, range),
  );

  function buildSection(status: ClaimStatus): ListSection<ClaimListItem> {
    const rows = query.data?.filter((row) => row.status === status) ?? [];
    const title = `${STATUS_LABELS[status]} · ${formatPence(rows[0]?.subtotalPence ?? 0)}`;
    const nextStatus = getNextStatus(status);
    const action = nextStatus
      ? { label: `Mark all ${nextStatus}`, onPress: () => advanceStatus({ eventId }, status) }
      : undefined;

    return { key: status, header: { title, action }, rows };
  }

  const sections = CLAIM_STATUSES.map(buildSection).filter((section) => section.rows.length > 0);
  return { sections, query };
}
