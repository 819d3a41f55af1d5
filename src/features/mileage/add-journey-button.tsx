import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { CalendarDate } from '@/lib/calendar-date';
import { useToday } from '@/lib/today';

import { getNewJourneyDate } from './new-journey-date';
import type { TaxYear } from './tax-year';

type AddJourneyButtonProps = Pick<ComponentProps<typeof Button>, 'size' | 'className'> & {
  taxYear: TaxYear;
  latestJourneyDate?: CalendarDate;
};

export function AddJourneyButton({
  taxYear,
  latestJourneyDate,
  ...buttonProps
}: AddJourneyButtonProps): ReactElement {
  const date = getNewJourneyDate(taxYear, useToday(), latestJourneyDate);

  return (
    <Button
      label="Add journey"
      icon={Plus}
      onPress={() => router.navigate({ pathname: '/journeys/new', params: { date } })}
      {...buttonProps}
    />
  );
}
