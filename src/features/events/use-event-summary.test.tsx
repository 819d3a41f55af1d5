import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { claims } from '@/lib/database/schema/claims';
import { createQueryClient, refreshQueries } from '@/lib/query-client';
import { ServicesContext } from '@/lib/services/context';
import { buildClaim, buildEvent } from '@dev/seed/factories';
import { createTestServices } from '@test/services';

import { listUnfinishedEvents } from './queries';
import { useEventSnapshot, useEventSummary } from './use-event-summary';

let services;
let queryClient;

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

function insertClaim() {
  return services.database
    .insert(claims)
    .values(buildClaim({ eventId: 'event', amountPence: 500 }));
}

beforeEach(async () => {
  services = await createTestServices({ events: [buildEvent({ id: 'event' })] });
  queryClient = createQueryClient();

  await queryClient.prefetchQuery({
    queryKey: ['events', 'unfinished'],
    queryFn: () => listUnfinishedEvents(services.database, '2027-01-08'),
    gcTime: Infinity,
  });
});

it('has the summary of a listed event on its first render', () => {
  const { result } = renderHook(() => useEventSummary('event').data, { wrapper: Providers });

  expect(result.current.totalPence).toBe(0);
});

it('does not reuse a listed summary from before a write', async () => {
  await insertClaim();
  await refreshQueries(queryClient);

  const { result } = renderHook(() => useEventSummary('event').data, { wrapper: Providers });

  await waitFor(() => expect(result.current?.totalPence).toBe(500));
});

it('keeps a snapshot unchanged when a write refreshes the summary', async () => {
  const { result } = renderHook(
    () => ({
      snapshotPence: useEventSnapshot('event').data.totalPence,
      summaryPence: useEventSummary('event').data.totalPence,
    }),
    { wrapper: Providers },
  );

  await insertClaim();
  await act(() => refreshQueries(queryClient));

  await waitFor(() => expect(result.current).toEqual({ snapshotPence: 0, summaryPence: 500 }));
});
