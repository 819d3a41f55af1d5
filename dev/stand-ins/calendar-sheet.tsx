import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@/lib/calendar-date';
import { formatDatePattern } from '@/lib/date-format';
import type { DatePickerProps } from '@/lib/services/types';
import { useToday } from '@/lib/today';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CELL_COUNT = 42;
const CELL_STYLE = {
  height: 44,
  width: '14.28%',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

type CalendarProps = Pick<DatePickerProps, 'value' | 'onSelect'>;

function DayCell({ date, value, onSelect }: CalendarProps & { date: CalendarDate }): ReactElement {
  const unselectedColor = date === useToday() ? 'accent' : 'text';
  const isSelected = date === value;

  return (
    <Touchable
      aria-label={formatDatePattern(date, 'd MMMM yyyy')}
      style={CELL_STYLE}
      onPress={() => onSelect(date)}
    >
      <View
        className={`size-10 items-center justify-center rounded-full ${isSelected ? 'bg-accent' : ''}`}
      >
        <Text weight="medium" color={isSelected ? 'on-primary' : unselectedColor}>
          {formatDatePattern(date, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

function Calendar({ value, onSelect }: CalendarProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const monthStart = toCalendarDate(month);
  const gridStart = toCalendarDate(startOfISOWeek(month));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) => addCalendarDays(gridStart, index));

  function shiftMonth(monthCount: number): void {
    setMonth(addMonths(month, monthCount));
  }

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton icon={ChevronsLeft} label="Previous year" onPress={() => shiftMonth(-12)} />
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => shiftMonth(-1)} />
        <Text weight="semibold" className="flex-1 text-center">
          {formatDatePattern(monthStart, 'MMM yyyy')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={() => shiftMonth(1)} />
        <IconButton icon={ChevronsRight} label="Next year" onPress={() => shiftMonth(12)} />
      </View>

      <View className="flex-row flex-wrap">
        {WEEKDAY_LABELS.map((label) => (
          <View key={label} style={CELL_STYLE}>
            <Text size="caption" color="text-muted">
              {label}
            </Text>
          </View>
        ))}
        {dates.map((date) =>
          date.slice(0, 7) === monthStart.slice(0, 7) ? (
            <DayCell key={date} date={date} value={value} onSelect={onSelect} />
          ) : (
            <View key={date} style={CELL_STYLE} />
          ),
        )}
      </View>
    </View>
  );
}

export function CalendarSheet({ value, onSelect, ...sheetProps }: DatePickerProps): ReactElement {
  function selectDate(date: CalendarDate): void {
    onSelect(date);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <Calendar value={value} onSelect={selectDate} />
    </Sheet>
  );
}
