import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '@/lib/calendar-date';
import type { DatePickerProps } from '@/lib/services/types';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { useThemeColor } from '../ui/theme';

/** The picker works at noon UTC, so neither the device's time zone nor travel shifts the day. */
function toPickerOptions(date: CalendarDate): { value: Date; mode: 'date'; timeZoneName: string } {
  return { value: new Date(`${date}T12:00:00Z`), mode: 'date', timeZoneName: 'UTC' };
}

function fromPickerValue(value: Date): CalendarDate {
  return value.toISOString().slice(0, 10);
}

function AndroidDatePicker({ isOpen, value, onSelect, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toPickerOptions(value),
      onDismiss: onClose,
      onValueChange: (_event, selectedValue) => {
        onSelect(fromPickerValue(selectedValue));
        onClose();
      },
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}

function IosDatePicker({ isOpen, title, value, onSelect, onClose }: DatePickerProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <DateTimePicker
        {...toPickerOptions(value)}
        display="inline"
        locale="en-GB"
        accentColor={useThemeColor('accent')}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedValue) => onSelect(fromPickerValue(selectedValue))}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
