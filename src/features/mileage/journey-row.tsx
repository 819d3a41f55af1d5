import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/status-badge';
import { StatusSwipeRow } from '@/components/status-swipe-row';
import { IconTile } from '@/components/ui/icon-tile';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { VEHICLE_ICONS } from '@/features/vehicles/vehicle-icons';
import { STATUS_LABELS } from '@/lib/claim-status';
import { formatRelativeDate } from '@/lib/date-format';
import { useToday } from '@/lib/today';

import { formatDistance, formatMileCount } from './distance';
import { useAdvanceJourneyStatus } from './hooks';
import { JourneyTitle } from './journey-title';
import { hasMissingPostcode } from './postcode';
import type { JourneyWithVehicle } from './queries';

const MISSING_POSTCODE_TEXT = 'Postcode missing';

type JourneyRowProps = { journey: JourneyWithVehicle };

/** Replaces the arrow and the "mi" abbreviation with words. */
function getAccessibleName(journey: JourneyWithVehicle, dateText: string): string {
  const parts = [
    `${journey.fromLocation} to ${journey.toLocation}`,
    dateText,
    journey.purpose,
    hasMissingPostcode(journey) && MISSING_POSTCODE_TEXT,
    formatMileCount(journey.distanceTenthsOfMile),
    STATUS_LABELS[journey.status],
  ];

  return parts.filter(Boolean).join(', ');
}

export const JourneyRow = memo(function JourneyRow({ journey }: JourneyRowProps): ReactElement {
  const advanceStatus = useAdvanceJourneyStatus();
  const dateText = formatRelativeDate(journey.date, useToday());
  const isPostcodeMissing = hasMissingPostcode(journey);
  const detail = isPostcodeMissing ? (
    <Text size="secondary" weight="medium" color="warning">
      {MISSING_POSTCODE_TEXT}
    </Text>
  ) : (
    journey.purpose
  );

  return (
    <StatusSwipeRow
      recordId={journey.id}
      status={journey.status}
      aria-label={getAccessibleName(journey, dateText)}
      title={<JourneyTitle journey={journey} />}
      subtitle={
        <>
          {dateText} · {detail}
        </>
      }
      subtitleLineCount={isPostcodeMissing ? undefined : 2}
      leading={<IconTile icon={VEHICLE_ICONS[journey.vehicle.kind]} tone="accent" />}
      trailing={
        <View className="items-end gap-0.5">
          <Text weight="semibold" isTabular maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {formatDistance(journey.distanceTenthsOfMile)}
          </Text>
          <StatusBadge status={journey.status} />
        </View>
      }
      onPress={() => router.navigate({ pathname: '/journeys/[id]', params: { id: journey.id } })}
      onAdvance={() => advanceStatus({ ids: [journey.id] }, journey.status)}
    />
  );
});
