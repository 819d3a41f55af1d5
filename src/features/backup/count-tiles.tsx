import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StatRow, StatTile } from '@/components/ui/stat';
import { formatInteger } from '@/lib/decimal';

import { COUNTED_TABLES, type RecordCounts } from './record-counts';

/** One basis for every tile aligns the columns. It scales with the text, so the rows wrap sooner. */
const TILE_BASIS = 72;

/** `counts` is undefined while it loads. */
export function CountTiles({ counts }: { counts: RecordCounts | undefined }): ReactElement {
  const flexBasis = TILE_BASIS * useWindowDimensions().fontScale;

  return (
    <StatRow>
      {COUNTED_TABLES.map(({ tableName, label }) => (
        <View key={tableName} className="min-w-[30%] grow" style={{ flexBasis }}>
          <StatTile label={label} value={counts ? formatInteger(counts[tableName]) : '…'} />
        </View>
      ))}
    </StatRow>
  );
}
