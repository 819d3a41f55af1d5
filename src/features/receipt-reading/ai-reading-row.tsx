import { router } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';

import { AiReadingSwitch } from './ai-reading-switch';
import { useReaderSetup } from './hooks';
import { getReaderStatus, isSetupComplete } from './reader-setup';
import { READER_STATUS_TEXT } from './status-text';

function openSettings(): void {
  router.navigate('/ai-reading');
}

/** The switch is beside the pressable row: a screen reader cannot reach a nested control. */
export function AiReadingRow(): ReactElement {
  const { data: setup, isError } = useReaderSetup();
  const fallbackText = isError ? 'Couldn’t load this setting.' : 'Loading…';

  return (
    <View className="flex-row items-center pr-4">
      <View className="-mr-1 flex-1">
        <ListRow
          title="AI receipt reading"
          subtitle={setup ? READER_STATUS_TEXT[getReaderStatus(setup)] : fallbackText}
          leading={<IconTile icon={ScanText} />}
          onPress={openSettings}
        />
      </View>
      {setup && (
        <AiReadingSwitch
          isOn={setup.aiEnabled}
          onEnabled={isSetupComplete(setup) ? undefined : openSettings}
        />
      )}
    </View>
  );
}
