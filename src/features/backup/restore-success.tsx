import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { CountTiles } from './count-tiles';
import { MissingImagesNotice } from './missing-images-notice';
import type { ValidatedBackup } from './open-backup';
import { countBackupRecords } from './record-counts';

const TITLE = 'Backup restored';

export function RestoreSuccess({ backup }: { backup: ValidatedBackup }): ReactElement {
  useAnnouncement(TITLE);

  return (
    <>
      <ScreenScrollView>
        <View className="grow justify-center gap-3">
          <View className="items-center gap-2 pb-3">
            <View className="mb-2 size-16 items-center justify-center rounded-full bg-accent">
              <Icon icon={Check} size={32} color="on-primary" />
            </View>
            <Text role="heading" size="figure" weight="bold">
              {TITLE}
            </Text>
            <Text color="text-muted" className="max-w-72 text-center">
              AI receipt reading is off until you turn it on in Settings.
            </Text>
          </View>
          <Card>
            <CountTiles counts={countBackupRecords(backup.tables)} />
          </Card>
          <MissingImagesNotice count={backup.missingImageCount} />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Done" onPress={() => router.dismissAll()} />
      </ScreenFooter>
    </>
  );
}
