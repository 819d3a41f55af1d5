import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { JourneyRecord } from '@/lib/database/schema/journeys';

/** Each location is truncated separately, so that a long fromLocation cannot hide toLocation. */
export function JourneyTitle({ journey }: { journey: JourneyRecord }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-1">
      <Text weight="medium" numberOfLines={1} className="max-w-full">
        {journey.fromLocation}
      </Text>
      <Text weight="medium" numberOfLines={1} className="max-w-full">
        → {journey.toLocation}
      </Text>
    </View>
  );
}
