import { type ReactElement, useState } from 'react';

import type { CalendarDate } from '@/lib/calendar-date';
import { formatDateWithWeekday } from '@/lib/date-format';
import { useServices } from '@/lib/services/context';
import { useToday } from '@/lib/today';

import { type FormField, getFieldError } from './field';
import { PickerRow } from './picker-row';

type DateRowProps = { field: FormField<CalendarDate>; label: string };

export function DateRow({ field, label }: DateRowProps): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const date = field.state.value;

  return (
    <>
      <PickerRow
        label={label}
        valueText={date === today ? 'Today' : formatDateWithWeekday(date)}
        error={getFieldError(field)}
        onPress={() => setIsOpen(true)}
      />
      <DatePicker
        isOpen={isOpen}
        title={label}
        value={date}
        onSelect={field.handleChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
