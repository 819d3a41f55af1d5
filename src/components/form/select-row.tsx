import { type ReactElement, type ReactNode, useState } from 'react';

import { useServices } from '@/lib/services/context';
import type { PickerOption } from '@/lib/services/types';

import { type FormField, getFieldError } from './field';
import { PickerRow } from './picker-row';

type SelectRowProps<Value extends string> = {
  field: FormField<Value>;
  label: string;
  options: readonly PickerOption<Value>[];
  accessory?: ReactNode;
  valueContent?: ReactNode;
};

export function SelectRow<Value extends string>({
  field,
  label,
  options,
  ...rowProps
}: SelectRowProps<Value>): ReactElement {
  const { OptionPicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.state.value);

  function selectOption(value: string): void {
    const option = options.find((candidate) => candidate.value === value);
    if (option) {
      field.handleChange(option.value);
    }
  }

  return (
    <>
      <PickerRow
        label={label}
        valueText={selectedOption?.label ?? ''}
        error={getFieldError(field)}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      <OptionPicker
        isOpen={isOpen}
        title={label}
        options={options}
        value={field.state.value}
        onSelect={selectOption}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
