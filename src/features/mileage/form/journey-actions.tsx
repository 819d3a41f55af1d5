import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeleteRecordButton } from '@/components/form/delete-record-button';
import { Button } from '@/components/ui/button';
import type { JourneyRecord } from '@/lib/database/schema/journeys';
import { formatDateWithYear } from '@/lib/date-format';

import { useDeleteJourney } from './hooks';
import { formatMileCount } from '../distance';

/** Each replaces the edit form, so that saving the new journey returns to the list. */
export function CopyJourneyButtons({ journeyId }: { journeyId: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2 pb-3">
      <Button
        label="Add return"
        aria-label="Add return journey"
        icon={ArrowLeftRight}
        variant="surface"
        size="medium"
        className="grow"
        onPress={() =>
          router.replace({ pathname: '/journeys/new', params: { returnOf: journeyId } })
        }
      />
      <Button
        label="Repeat"
        icon={Repeat}
        variant="surface"
        size="medium"
        className="grow"
        onPress={() =>
          router.replace({ pathname: '/journeys/new', params: { repeatOf: journeyId } })
        }
      />
    </View>
  );
}

type DeleteJourneyButtonProps = { journey: JourneyRecord; allowExit: () => void };

export function DeleteJourneyButton({
  journey,
  allowExit,
}: DeleteJourneyButtonProps): ReactElement {
  const { mutateAsync: deleteJourney } = useDeleteJourney();
  const description = `Your journey to ${journey.toLocation} on ${formatDateWithYear(journey.date)}`;

  return (
    <DeleteRecordButton
      recordName="journey"
      confirmationMessage={`${description} (${formatMileCount(journey.distanceTenthsOfMile)}) will be removed from your mileage log.`}
      deleteRecord={() => deleteJourney(journey.id)}
      allowExit={allowExit}
    />
  );
}
