import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/count-format';

import type { RateTableSummary } from './queries';
import { countCountries, type RateTable } from './rate-table';

type ReplaceTableSheetProps = {
  current: RateTableSummary;
  /** The sheet is open while this is set. */
  replacement: RateTable | undefined;
  onConfirm: () => void;
  onClose: () => void;
};

function describeTable(version: string, countryCount: number): string {
  return `${version} · ${formatCount(countryCount, 'country', 'countries')}`;
}

/** A sheet instead of the dialog, because iOS drops a modal that opens while the file picker closes. */
export function ReplaceTableSheet({
  current,
  replacement,
  onConfirm,
  onClose,
}: ReplaceTableSheetProps): ReactElement {
  return (
    <Sheet isOpen={replacement !== undefined} title="Replace the rate table?" onClose={onClose}>
      <View className="gap-4">
        <StatRow>
          <StatTile
            label="In use now"
            value={describeTable(current.version, current.countryCount)}
          />
          {replacement && (
            <StatTile
              label="Replace with"
              value={describeTable(replacement.version, countCountries(replacement))}
            />
          )}
        </StatRow>
        <Text size="secondary" color="text-muted" className="px-1">
          Countries that the new table leaves out will have no rate. Your own rates and your events
          stay as they are.
        </Text>
        <Button label="Replace table" onPress={onConfirm} />
      </View>
    </Sheet>
  );
}
