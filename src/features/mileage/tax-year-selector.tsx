import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { OptionRow } from '@/components/ui/option-row';
import { RetryNotice } from '@/components/ui/retry-notice';
import { Sheet } from '@/components/ui/sheet';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatDateRange } from '@/lib/date-format';
import { useToday } from '@/lib/today';

import { useTaxYearsWithJourneys } from './hooks';
import { selectTaxYear, useSelectedTaxYear } from './selected-tax-year';
import { getTaxYearRange, listSelectableTaxYears, type TaxYear } from './tax-year';

/** Mounted only while the sheet is open, because its query reads the date of every journey. */
function TaxYearOptions({ onSelect }: { onSelect: (taxYear: TaxYear) => void }): ReactElement {
  const today = useToday();
  const selectedTaxYear = useSelectedTaxYear();
  const { data: taxYearsWithJourneys = [], isError, refetch } = useTaxYearsWithJourneys();

  return (
    <>
      {listSelectableTaxYears(today, [selectedTaxYear, ...taxYearsWithJourneys]).map((taxYear) => {
        const { startDate, endDate } = getTaxYearRange(taxYear);

        return (
          <OptionRow
            key={taxYear}
            title={taxYear}
            subtitle={formatDateRange(startDate, endDate, today)}
            isSelected={taxYear === selectedTaxYear}
            onPress={() => onSelect(taxYear)}
          />
        );
      })}
      {isError && <RetryNotice title="Couldn’t check for other years" onRetry={refetch} />}
    </>
  );
}

export function TaxYearSelector(): ReactElement {
  const selectedTaxYear = useSelectedTaxYear();
  const [isOpen, setIsOpen] = useState(false);

  function applySelection(taxYear: TaxYear): void {
    selectTaxYear(taxYear);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={`Tax year: ${selectedTaxYear}`}
        className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-surface pr-3 pl-4"
        onPress={() => setIsOpen(true)}
      >
        <Text weight="medium" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {selectedTaxYear}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet isOpen={isOpen} title="Tax year" onClose={() => setIsOpen(false)}>
        <TaxYearOptions onSelect={applySelection} />
      </Sheet>
    </>
  );
}
