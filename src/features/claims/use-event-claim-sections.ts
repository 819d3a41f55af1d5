import { useInfiniteQuery } from '@tanstack/react-query';

import type { ListSection } from '@/components/ui/section-list';
import { CLAIM_STATUSES, type ClaimStatus, getNextStatus, STATUS_LABELS } from '@/lib/claim-status';
import type { QueryRunner } from '@/lib/database/database';
import { formatPence } from '@/lib/money';
import {
  getPagedQueryOptions,
  type PagedQuery,
  type PagedQueryOptions,
  type PageRange,
} from '@/lib/paged-query';
import { useServices } from '@/lib/services/context';

import { type ClaimListItem, getStatusTotals, listEventClaims } from './queries';
import { useAdvanceSection } from './use-advance-section';

type EventClaim = ClaimListItem & { subtotalPence: number };

type EventClaimSections = {
  sections: ListSection<ClaimListItem>[];
  query: PagedQuery<ClaimListItem>;
};

/** Each row carries its section's subtotal, so that rows and headers load, fail and refresh together. */
async function loadPage(
  runner: QueryRunner,
  eventId: string,
  range: PageRange,
): Promise<EventClaim[]> {
  const [rows, totals] = await Promise.all([
    listEventClaims(runner, eventId, range),
    getStatusTotals(runner, eventId),
  ]);

  return rows.map((row) => ({ ...row, subtotalPence: totals[row.status] }));
}

export function getEventClaimsOptions(
  runner: QueryRunner,
  eventId: string,
): PagedQueryOptions<EventClaim> {
  return getPagedQueryOptions(['claims', 'event', eventId], (range) =>
    loadPage(runner, eventId, range),
  );
}

/** An event's claims, in one section for each status that has any. */
export function useEventClaimSections(eventId: string): EventClaimSections {
  const { database } = useServices();
  const advanceSection = useAdvanceSection(eventId);
  const query = useInfiniteQuery(getEventClaimsOptions(database, eventId));

  function buildSection(status: ClaimStatus): ListSection<ClaimListItem> {
    const rows = query.data?.filter((row) => row.status === status) ?? [];
    const title = `${STATUS_LABELS[status]} · ${formatPence(rows[0]?.subtotalPence ?? 0)}`;
    const nextStatus = getNextStatus(status);
    const action = nextStatus
      ? { label: `Mark all ${nextStatus}`, onPress: () => advanceSection(status) }
      : undefined;

    return { key: status, header: { title, action }, rows };
  }

  const sections = CLAIM_STATUSES.map(buildSection).filter((section) => section.rows.length > 0);
  return { sections, query };
}
