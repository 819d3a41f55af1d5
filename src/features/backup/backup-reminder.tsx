import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { useBackupReminder } from './hooks';

/** Includes the spacing below it, and renders nothing unless a backup is due. */
export function BackupReminder(): ReactElement | null {
  const { isVisible, dismissReminder } = useBackupReminder();
  if (!isVisible) {
    return null;
  }

  return (
    <View className="mb-3 flex-row rounded-notice bg-info-container">
      <Touchable
        className="flex-1 flex-row gap-2.5 py-3 pl-3.5"
        onPress={() => router.navigate('/backup')}
      >
        <Icon icon={Archive} size={18} color="info" />
        <View className="flex-1">
          <Text size="secondary" weight="semibold" color="info">
            Time for a backup
          </Text>
          <Text size="secondary" color="info">
            None in the last 30 days.
          </Text>
        </View>
      </Touchable>
      <Touchable
        aria-label="Dismiss backup reminder"
        className="size-11 items-center justify-center"
        onPress={dismissReminder}
      >
        <Icon icon={X} size={18} color="info" />
      </Touchable>
    </View>
  );
}
