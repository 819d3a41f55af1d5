import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import type { CalendarDate } from '@/lib/calendar-date';
import { formatDatePattern, formatDateWithWeekday } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

type DaySpendingProps = { spentPence: number; ratePence: number };

type DayRowProps = DaySpendingProps & {
  date: CalendarDate;
  onMealsProvidedChange: (date: CalendarDate, isProvided: boolean) => void;
};

function DaySpending({ spentPence, ratePence }: DaySpendingProps): ReactElement {
  if (ratePence === 0 && spentPence === 0) {
    return (
      <Text size="secondary" color="text-muted">
        No allowance
      </Text>
    );
  }

  const isOverspent = spentPence > ratePence;
  const overspendText =
    ratePence === 0 ? 'No allowance' : `${formatPence(spentPence - ratePence)} over`;

  return (
    <>
      <Text size="secondary" color="text-muted">
        {spentPence === 0 ? 'Nothing claimed' : formatPence(spentPence)}
        {isOverspent && (
          <Text size="secondary" weight="medium" color="warning">{` · ${overspendText}`}</Text>
        )}
      </Text>
      <ProgressBar
        value={spentPence}
        maximum={ratePence}
        tone={isOverspent ? 'warning' : 'accent'}
      />
    </>
  );
}

export const DayRow = memo(function DayRow({
  date,
  spentPence,
  ratePence,
  onMealsProvidedChange,
}: DayRowProps): ReactElement {
  const isToday = date === useToday();

  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-4 py-2">
      <Text weight="medium" color={isToday ? 'accent' : 'text'} className="min-w-14">
        {isToday ? 'Today' : formatDatePattern(date, 'EEE d')}
      </Text>
      <View className="flex-1 gap-1">
        <DaySpending spentPence={spentPence} ratePence={ratePence} />
      </View>
      <Switch
        label={`Meals provided on ${formatDateWithWeekday(date)}`}
        isOn={ratePence === 0}
        onChange={(isProvided) => onMealsProvidedChange(date, isProvided)}
      />
    </View>
  );
});
