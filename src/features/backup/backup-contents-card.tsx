import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { formatInteger } from '@/lib/decimal';

import { useLastExportText, useRecordCounts } from './hooks';
import { COUNTED_TABLES } from './record-counts';

function CountTiles(): ReactElement {
  const { data: counts, isError, refetch } = useRecordCounts();

  if (isError) {
    return (
      <Notice
        tone="danger"
        message="Couldn’t count your records. Try again."
        onPress={() => refetch()}
      />
    );
  }

  return (
    <StatRow>
      {COUNTED_TABLES.map(({ tableName, label }) => (
        <StatTile
          key={tableName}
          label={label}
          value={counts ? formatInteger(counts[tableName]) : '…'}
        />
      ))}
    </StatRow>
  );
}

export function BackupContentsCard(): ReactElement {
  const lastExportText = useLastExportText();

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
      <CountTiles />
      <Text size="secondary" color="text-muted">
        Daysack stays out of your phone’s cloud backup. If the phone is lost, this file is the only
        way to get your records back, so keep it somewhere else.
      </Text>
    </Card>
  );
}
