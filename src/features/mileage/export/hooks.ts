import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { getMileageLog, type MileageLog } from './queries';
import type { TaxYear } from '../tax-year';

export function useMileageLog(taxYear: TaxYear): UseQueryResult<MileageLog> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['mileage', 'log', taxYear],
    queryFn: () => getMileageLog(database, taxYear),
  });
}
