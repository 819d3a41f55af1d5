import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';

import { useStartReading } from './hooks';
import { describeReading } from './reading-text';

const READ_LABELS = { none: 'Read total', done: 'Read again', failed: 'Retry' };

type ReadingRowProps = { receipt: ReceiptRecord; hasReadButton: boolean; leading?: ReactNode };

/** One receipt's reading, in any state. */
export function ReadingRow({ receipt, hasReadButton, leading }: ReadingRowProps): ReactElement {
  const startReading = useStartReading();
  const { title, detail, color } = describeReading(receipt);
  const { aiState } = receipt;

  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      {leading}
      <View accessible className="flex-1">
        <Text weight="semibold" color={color}>
          {title}
        </Text>
        <Text size="secondary" color="text-muted">
          {detail}
        </Text>
      </View>
      {aiState === 'pending' && <Spinner />}
      {aiState !== 'pending' && hasReadButton && (
        <Button
          label={READ_LABELS[aiState]}
          variant="muted"
          size="medium"
          onPress={() => startReading(receipt)}
        />
      )}
    </View>
  );
}
