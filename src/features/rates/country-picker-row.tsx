import { type ReactElement, useState } from 'react';

import { type FormField, getFieldError } from '@/components/form/field';
import { PickerRow } from '@/components/form/picker-row';
import { CountryFlag } from '@/components/ui/country-flag';
import { PickerModal } from '@/components/ui/picker-modal';
import type { CalendarDate } from '@/lib/calendar-date';

import { findCountry } from './countries';
import { CountryList } from './country-list';

type CountryPickerRowProps = {
  field: FormField<string>;
  rateDate: CalendarDate;
  onChange: (countryCode: string) => void;
};

export function CountryPickerRow({
  field,
  rateDate,
  onChange,
}: CountryPickerRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const country = findCountry(field.state.value);

  function selectCountry(countryCode: string): void {
    if (countryCode !== field.state.value) {
      onChange(countryCode);
    }
    setIsOpen(false);
  }

  return (
    <>
      <PickerRow
        label="Country"
        valueText={country?.name ?? 'Choose'}
        isPlaceholder={!country}
        accessory={country && <CountryFlag countryCode={country.code} size={22} />}
        error={getFieldError(field)}
        onPress={() => setIsOpen(true)}
      />
      <PickerModal isOpen={isOpen} title="Country" onClose={() => setIsOpen(false)}>
        <CountryList date={rateDate} isSearchFocused onSelect={selectCountry} />
      </PickerModal>
    </>
  );
}
