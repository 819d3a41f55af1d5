import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup } from './card';

/** The loading shape of a card with a dominant figure and a bar. */
export function CardSkeleton(): ReactElement {
  return (
    <Card accessible role="progressbar" aria-label="Loading" className="gap-4">
      <View className="h-3.5 w-2/5 rounded-full bg-divider" />
      <View className="h-10 w-1/2 rounded-tile bg-divider" />
      <View className="h-2 rounded-full bg-divider" />
      <View className="h-3 w-3/5 rounded-full bg-divider" />
    </Card>
  );
}

/** The loading shape of a group of list rows or form rows. */
export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-[62px] flex-row items-center gap-3 px-4">
            <View className="size-10 rounded-tile bg-divider" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-3/5 rounded-full bg-divider" />
              <View className="h-2.5 w-2/5 rounded-full bg-divider" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
