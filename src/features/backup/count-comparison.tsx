import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatInteger } from '@/lib/decimal';

import { COUNTED_TABLES, type RecordCounts } from './record-counts';

const FIGURE_CLASS_NAME = 'flex-1 text-right';

type CountComparisonProps = { storedCounts: RecordCounts; backupCounts: RecordCounts };

export function CountComparison({
  storedCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  return (
    <View>
      <View aria-hidden className="flex-row items-end gap-2 pb-2">
        <View className="flex-1" />
        <Text size="secondary" color="text-muted" className={FIGURE_CLASS_NAME}>
          This phone
        </Text>
        <Text size="secondary" weight="semibold" color="accent" className={FIGURE_CLASS_NAME}>
          Backup
        </Text>
      </View>

      {COUNTED_TABLES.map(({ tableName, label }) => {
        const storedCount = formatInteger(storedCounts[tableName]);
        const backupCount = formatInteger(backupCounts[tableName]);

        return (
          <View
            key={tableName}
            accessible
            role="group"
            aria-label={`${label}: ${storedCount} on this phone, ${backupCount} in the backup`}
            className="flex-row items-center gap-2 border-t border-divider py-2.5"
          >
            <Text className="flex-1">{label}</Text>
            <Text color="text-muted" isTabular className={FIGURE_CLASS_NAME}>
              {storedCount}
            </Text>
            <Text weight="semibold" isTabular className={FIGURE_CLASS_NAME}>
              {backupCount}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
