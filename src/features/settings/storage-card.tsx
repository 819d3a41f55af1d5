import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useLastExportText } from '@/features/backup/hooks';

/** When the row is too narrow, the button wraps and fills its own line. */
export function StorageCard(): ReactElement {
  const lastExportText = useLastExportText();

  return (
    <Card className="flex-row flex-wrap items-center gap-3">
      <View className="max-w-full grow-[99] flex-row items-center gap-3">
        <IconTile icon={ShieldCheck} tone="accent" />
        <View accessible className="shrink">
          <Text weight="medium">Only on this phone</Text>
          <Text size="secondary" color="text-muted">
            {lastExportText}
          </Text>
        </View>
      </View>
      <Button
        label="Back up"
        size="medium"
        className="grow"
        onPress={() => router.navigate('/backup')}
      />
    </Card>
  );
}
