import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { getRateCatalog } from '@/features/rates/queries';
import type { RateCatalog } from '@/features/rates/rate-lookup';
import type { QueryRunner } from '@/lib/database/database';
import type { EventRecord } from '@/lib/database/schema/events';
import { type PagedQuery, usePagedQuery } from '@/lib/paged-query';
import { useServices } from '@/lib/services/context';
import { useToday } from '@/lib/today';

import type { EventDates } from './event-dates';
import {
  deleteEvent,
  type EventDependents,
  type EventInput,
  type ExcludedDatesUpdate,
  getEventDependents,
  saveEvent,
  updateExcludedDates,
} from './mutations';
import {
  type EventSummary,
  findEvent,
  listEvents,
  listFinishedEvents,
  listOverlappingEvents,
  listUnfinishedEvents,
} from './queries';

type EventWithRates = { event: EventRecord; catalog: RateCatalog };

export function useUnfinishedEvents(): UseQueryResult<EventSummary[]> {
  const { database } = useServices();
  const today = useToday();

  return useQuery({
    queryKey: ['events', 'unfinished', today],
    queryFn: () => listUnfinishedEvents(database, today),
  });
}

export function useFinishedEvents(): PagedQuery<EventSummary> {
  const { database } = useServices();
  const today = useToday();

  return usePagedQuery(['events', 'finished', today], (range) =>
    listFinishedEvents(database, today, range),
  );
}

export function useEvents(): PagedQuery<EventRecord> {
  const { database } = useServices();

  return usePagedQuery(['events', 'all'], (range) => listEvents(database, range));
}

export function getOverlapOptions(
  runner: QueryRunner,
  { startDate, endDate }: EventDates,
  ownEventId: string | null,
): UseQueryOptions<EventRecord[]> {
  return {
    queryKey: ['events', 'overlapping', startDate, endDate, ownEventId],
    queryFn: () => listOverlappingEvents(runner, { startDate, endDate }, ownEventId),
    enabled: startDate <= endDate,
  };
}

export function useOverlappingEvents(
  dates: EventDates,
  ownEventId: string | null,
): UseQueryResult<EventRecord[]> {
  const { database } = useServices();

  return useQuery(getOverlapOptions(database, dates, ownEventId));
}

export function useEventWithRates(eventId: string): UseQueryResult<EventWithRates | null> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['events', 'withRates', eventId],
    async queryFn() {
      const event = await findEvent(database, eventId);
      return event && { event, catalog: await getRateCatalog(database) };
    },
  });
}

export function useSaveEvent(eventId: string | null): UseMutationResult<string, Error, EventInput> {
  const services = useServices();

  return useMutation({ mutationFn: (input) => saveEvent(services, eventId, input) });
}

export function useEventDependents(eventId: string): UseQueryResult<EventDependents> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['events', 'dependents', eventId],
    queryFn: () => getEventDependents(database, eventId),
  });
}

export function useDeleteEvent(eventId: string): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({ mutationFn: () => deleteEvent(services, eventId) });
}

export function useUpdateExcludedDates(
  eventId: string,
): UseMutationResult<void, Error, ExcludedDatesUpdate> {
  const { database, playHaptic } = useServices();

  return useMutation({
    mutationFn: (applyUpdate) => updateExcludedDates(database, eventId, applyUpdate),
    onSuccess: () => playHaptic('selection'),
    onError: () => showToast({ tone: 'danger', message: 'Couldn’t save that change. Try again.' }),
  });
}
