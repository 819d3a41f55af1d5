import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import type { QueryRunner } from '@/lib/database/database';
import { useServices } from '@/lib/services/context';

import { type EventSummary, getEventSummary } from './queries';

/** Resolves to null when eventId is null or the event does not exist. */
type SummaryQuery = UseQueryResult<EventSummary | null>;

/** The summaries that the Events tab has loaded since the last write. */
function listCachedSummaries(queryClient: QueryClient): EventSummary[] {
  const unfinished = queryClient.getQueriesData<EventSummary[]>({
    queryKey: ['events', 'unfinished'],
    stale: false,
  });
  const finished = queryClient.getQueriesData<InfiniteData<EventSummary[]>>({
    queryKey: ['events', 'finished'],
    stale: false,
  });

  return [
    ...unfinished.flatMap(([, summaries]) => summaries ?? []),
    ...finished.flatMap(([, data]) => data?.pages.flat() ?? []),
  ];
}

export function getSummaryOptions(
  runner: QueryRunner,
  queryClient: QueryClient,
  eventId: string | null,
): UseQueryOptions<EventSummary | null> {
  return {
    queryKey: ['events', 'summary', eventId],
    queryFn: () => (eventId === null ? null : getEventSummary(runner, eventId)),
    initialData: () => listCachedSummaries(queryClient).find(({ event }) => event.id === eventId),
  };
}

export function useEventSummary(eventId: string | null): SummaryQuery {
  const { database } = useServices();

  return useQuery(getSummaryOptions(database, useQueryClient(), eventId));
}

/** Never refreshes. A form adds its own amount to this summary, and must not count it twice. */
export function useEventSnapshot(eventId: string | null): SummaryQuery {
  const { database } = useServices();

  return useQuery({
    ...getSummaryOptions(database, useQueryClient(), eventId),
    queryKey: ['event-snapshot', useId(), eventId],
    staleTime: 'static',
  });
}
