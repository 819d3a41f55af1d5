import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { RetryNotice } from '@/components/ui/retry-notice';
import { SectionHeader } from '@/components/ui/section-header';
import { formatInteger } from '@/lib/decimal';

import { useEventJourneys } from './hooks';
import { JourneyRow } from './journey-row';

/** These rows are not virtualised, so the rest mount only on request. */
const INITIAL_ROW_COUNT = 10;

/** The journeys that are linked to an event. Renders nothing when there are none. */
export function EventJourneys({ eventId }: { eventId: string }): ReactElement | null {
  const { data: journeys = [], isError, refetch } = useEventJourneys(eventId);
  const [isExpanded, setIsExpanded] = useState(false);

  if (isError) {
    return (
      <View className="pt-3">
        <RetryNotice title="Couldn’t load this event’s journeys" onRetry={refetch} />
      </View>
    );
  }
  if (journeys.length === 0) {
    return null;
  }

  const visibleJourneys = isExpanded ? journeys : journeys.slice(0, INITIAL_ROW_COUNT);
  const expandAction = {
    label: `Show all ${formatInteger(journeys.length)}`,
    onPress: () => setIsExpanded(true),
  };

  return (
    <View>
      <SectionHeader
        title="Journeys · not in the claim totals"
        action={visibleJourneys.length < journeys.length ? expandAction : undefined}
      />
      <RowGroup>
        {visibleJourneys.map((journey) => (
          <JourneyRow key={journey.id} journey={journey} />
        ))}
      </RowGroup>
    </View>
  );
}
