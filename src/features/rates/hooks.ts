import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';

import { type Country, findCountry } from './countries';
import {
  deleteCustomRate,
  findRateTableInfo,
  getRateCatalog,
  getRateTableSummary,
  listUserCountryCodes,
  type RateTableSummary,
  saveCustomRate,
} from './queries';
import type { RateCatalog } from './rate-lookup';

export type CountryListData = {
  catalog: RateCatalog;
  userCountryCodes: string[];
  isBuiltIn: boolean;
};

export type CountryRates = { catalog: RateCatalog; country: Country };

export function useRateCatalog(): UseQueryResult<RateCatalog> {
  const { database } = useServices();

  return useQuery({ queryKey: ['rates', 'catalog'], queryFn: () => getRateCatalog(database) });
}

export function useCountryListData(): UseQueryResult<CountryListData> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['rates', 'countryList'],
    queryFn: async () => ({
      catalog: await getRateCatalog(database),
      userCountryCodes: await listUserCountryCodes(database),
      isBuiltIn: (await findRateTableInfo(database))?.isBuiltIn ?? true,
    }),
  });
}

/** Resolves to null for an unknown countryCode. */
export function useCountryRates(countryCode: string): UseQueryResult<CountryRates | null> {
  const { database } = useServices();

  return useQuery({
    queryKey: ['rates', 'country', countryCode],
    async queryFn() {
      const country = findCountry(countryCode.toUpperCase());
      return country ? { country, catalog: await getRateCatalog(database) } : null;
    },
  });
}

export function useRateTableSummary(): UseQueryResult<RateTableSummary> {
  const { database } = useServices();

  return useQuery({ queryKey: ['rates', 'summary'], queryFn: () => getRateTableSummary(database) });
}

export function useSaveCustomRate(countryCode: string): UseMutationResult<void, Error, number> {
  const { database, clock } = useServices();

  return useMutation({
    mutationFn: (dailyRatePence) =>
      saveCustomRate(database, {
        countryCode,
        dailyRatePence,
        updatedAt: clock.getNow().toISOString(),
      }),
  });
}

export function useDeleteCustomRate(countryCode: string): UseMutationResult<void, Error, void> {
  const { database } = useServices();

  return useMutation({ mutationFn: () => deleteCustomRate(database, countryCode) });
}
