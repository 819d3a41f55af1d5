import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AdvanceStatus,
  type IdSelection,
  useStatusChange,
} from '@/components/use-status-change';
import type { TaxYearPaymentRecord } from '@/lib/database/schema/journeys';
import { type PagedQuery, usePagedQuery } from '@/lib/paged-query';
import { useServices } from '@/lib/services/context';

import { saveOtherPayments, updateJourneyStatus } from './mutations';
import {
  getTaxYearSummary,
  type JourneyWithVehicle,
  listEventJourneys,
  listJourneyPage,
  getDistanceByMonth,
  listTaxYearsWithJourneys,
  type DistanceByMonth,
  type TaxYearSummary,
} from './queries';
import type { TaxYear } from './tax-year';

export function useTaxYearSummary(taxYear: TaxYear): UseQueryResult<TaxYearSummary> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'summary', taxYear],
    queryFn: () => getTaxYearSummary(database, taxYear),
  });
}

export function useJourneyList(taxYear: TaxYear): PagedQuery<JourneyWithVehicle> {
  const { database } = useServices();

  return usePagedQuery(['mileage', 'list', taxYear], (range) =>
    listJourneyPage(database, taxYear, range),
  );
}

export function useDistanceByMonth(taxYear: TaxYear): UseQueryResult<DistanceByMonth> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'months', taxYear],
    queryFn: () => getDistanceByMonth(database, taxYear),
  });
}

export function useTaxYearsWithJourneys(): UseQueryResult<TaxYear[]> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'taxYears'],
    queryFn: () => listTaxYearsWithJourneys(database),
  });
}

export function useEventJourneys(eventId: string): UseQueryResult<JourneyWithVehicle[]> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'event', eventId],
    queryFn: () => listEventJourneys(database, eventId),
  });
}

export function useAdvanceJourneyStatus(): AdvanceStatus<IdSelection> {
  const { database } = useServices();

  return useStatusChange<IdSelection>('journey', (change) => updateJourneyStatus(database, change));
}

export function useSaveOtherPayments(): UseMutationResult<void, Error, TaxYearPaymentRecord> {
  const { database } = useServices();

  return useMutation({ mutationFn: (payments) => saveOtherPayments(database, payments) });
}
