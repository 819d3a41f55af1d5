import type { ReactElement } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import type { OptionPickerProps } from '@/lib/services/types';

export function OptionSheet({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionPickerProps): ReactElement {
  function selectValue(selectedValue: string): void {
    onSelect(selectedValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          title={option.label}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
