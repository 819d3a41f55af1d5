import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { getTaxYearSummary } from './queries';
import type { TaxRelief } from './tax-relief';
import type { TaxYear } from './tax-year';

export function useTaxYearSummary(taxYear: TaxYear): UseQueryResult<TaxRelief> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'summary', taxYear],
    queryFn: () => getTaxYearSummary(database, taxYear),
  });
}
