import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { calculateAllowance } from '@/features/events/allowance';
import { OverlapNotice } from '@/features/events/overlap-notice';
import type { EventSummary } from '@/features/events/queries';
import { useToday } from '@/lib/today';

import { AllowanceCard } from './allowance-card';
import { ClaimLimitCard } from './claim-limit-card';
import { getEventWarnings } from './event-warnings';

/** Everything on the event detail screen above its claims. */
export const EventFigures = memo(function EventFigures({
  summary,
}: {
  summary: EventSummary;
}): ReactElement {
  const { event } = summary;
  const today = useToday();
  const allowance = calculateAllowance({ ...summary, today });

  return (
    <View className="gap-3">
      {getEventWarnings(summary, allowance).map((warning) => (
        <Notice key={warning.title} {...warning} />
      ))}
      <AllowanceCard event={event} allowance={allowance} />
      <ClaimLimitCard summary={summary} />
      <OverlapNotice dates={event} eventId={event.id} />

      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Day by day"
          icon={CalendarDays}
          variant="surface"
          size="medium"
          className="grow"
          onPress={() => router.navigate(`/events/${event.id}/days`)}
        />
        <Button
          label="Audit pack"
          icon={FileText}
          variant="surface"
          size="medium"
          className="grow"
          onPress={() => router.navigate(`/events/${event.id}/audit-pack`)}
        />
      </View>
    </View>
  );
});
