import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { JourneyRecord } from '@/lib/database/schema/journeys';
import { formatDate } from '@/lib/date-format';
import { useToday } from '@/lib/today';

import { JourneyTitle } from '../journey-title';

function describeMissingPostcodes({ startPostcode, endPostcode }: JourneyRecord): string {
  if (startPostcode === null && endPostcode === null) {
    return 'No postcodes';
  }

  return startPostcode === null ? 'No start postcode' : 'No end postcode';
}

export function MissingPostcodeRow({ journey }: { journey: JourneyRecord }): ReactElement {
  const { id, date, fromLocation, toLocation } = journey;
  const subtitle = `${formatDate(date, useToday())} · ${describeMissingPostcodes(journey)}`;

  return (
    <ListRow
      aria-label={`${fromLocation} to ${toLocation}, ${subtitle}`}
      title={<JourneyTitle journey={journey} />}
      subtitle={subtitle}
      leading={<IconTile icon={MapPin} tone="warning" />}
      hasChevron
      onPress={() => router.navigate({ pathname: '/journeys/[id]', params: { id } })}
    />
  );
}
