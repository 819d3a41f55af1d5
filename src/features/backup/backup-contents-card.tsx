import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { CountTiles } from './count-tiles';
import { useLastExportText, useRecordCounts } from './hooks';

export function BackupContentsCard(): ReactElement {
  const lastExportText = useLastExportText();
  const { data: counts, isError, refetch } = useRecordCounts();

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Archive} tone="accent" />
        <View className="flex-1">
          <Text role="heading" size="heading" weight="semibold">
            Everything in one file
          </Text>
          <Text size="secondary" color="text-muted">
            {lastExportText}
          </Text>
        </View>
      </View>
      {isError ? (
        <Notice
          tone="danger"
          message="Couldn’t count your records. Try again."
          onPress={() => refetch()}
        />
      ) : (
        <CountTiles counts={counts} />
      )}
      <Text size="secondary" color="text-muted">
        Daysack stays out of your phone’s cloud backup. If the phone is lost, this file is the only
        way to get your records back, so keep it somewhere else.
      </Text>
    </Card>
  );
}
