import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Allowance } from '@/features/events/allowance';

import { getTodayCaution } from './today-text';

export function TodayCaution({ allowance }: { allowance: Allowance }): ReactElement | null {
  const caution = getTodayCaution(allowance);
  if (caution === null) {
    return null;
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={TriangleAlert} size={14} color="warning" />
      <Text size="secondary" weight="medium" color="warning" className="shrink">
        {caution}
      </Text>
    </View>
  );
}
