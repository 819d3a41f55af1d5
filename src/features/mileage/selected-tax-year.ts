import { create } from 'zustand';

import { useToday } from '@/lib/today';

import { getTaxYear, type TaxYear } from './tax-year';

const useSelectionStore = create<{ taxYear: TaxYear | null }>(() => ({ taxYear: null }));

/** With null, the selection follows today's date. */
export function selectTaxYear(taxYear: TaxYear | null): void {
  useSelectionStore.setState({ taxYear });
}

/** The tax year that the Mileage tab and its breakdown show. */
export function useSelectedTaxYear(): TaxYear {
  const today = useToday();

  return useSelectionStore((state) => state.taxYear) ?? getTaxYear(today);
}
