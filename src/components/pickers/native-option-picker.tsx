import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

import type { OptionPickerProps, PickerOption } from '@/lib/services/types';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { useThemeColor } from '../ui/theme';

function renderOption({ value, label }: PickerOption): ReactElement {
  return <Picker.Item key={value} value={value} label={label} />;
}

/** The form row is the visible control, so the picker is hidden and only its dialog shows. */
function AndroidOptionPicker({
  isOpen,
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionPickerProps): ReactElement {
  const pickerRef = useRef<Picker<string>>(null);

  useEffect(() => {
    if (isOpen) {
      pickerRef.current?.focus();
    }
  }, [isOpen]);

  return (
    <View aria-hidden className="absolute size-px overflow-hidden opacity-0">
      <Picker
        ref={pickerRef}
        mode="dialog"
        prompt={title}
        selectedValue={value}
        onValueChange={(selectedValue) => onSelect(selectedValue)}
        onBlur={onClose}
      >
        {options.map(renderOption)}
      </Picker>
    </View>
  );
}

function IosOptionPicker({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionPickerProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Picker
        selectedValue={value}
        itemStyle={{ color: useThemeColor('text') }}
        onValueChange={(selectedValue) => onSelect(selectedValue)}
      >
        {options.map(renderOption)}
      </Picker>
      <Button label="Done" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

export const NativeOptionPicker = Platform.OS === 'android' ? AndroidOptionPicker : IosOptionPicker;
