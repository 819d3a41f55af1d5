import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useConfirmation } from '@/components/ui/confirmation';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/lib/services/context';

const KEY_MASK = '•'.repeat(16);

export function StoredKeyCard({ onReplace }: { onReplace: () => void }): ReactElement {
  const { secretStore } = useServices();
  const requestConfirmation = useConfirmation();
  const { mutate: removeKey } = useMutation({
    mutationFn: () => secretStore.deleteApiKey(),
    onSuccess: () => showToast({ message: 'Key removed' }),
    onError: () => showToast({ tone: 'danger', message: 'Couldn’t remove the key. Try again.' }),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your key?',
      message: 'It will be deleted from this phone, and receipts won’t be read until you add one.',
      confirmLabel: 'Remove key',
    });

    if (isConfirmed) {
      removeKey();
    }
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={KeyRound} />
        <View className="flex-1">
          <Text weight="medium">Key saved</Text>
          <Text aria-hidden size="secondary" color="text-muted" numberOfLines={1}>
            {KEY_MASK}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Replace"
          variant="muted"
          size="medium"
          className="grow"
          onPress={onReplace}
        />
        <Button
          label="Remove"
          variant="danger"
          size="medium"
          className="grow"
          onPress={confirmRemoval}
        />
      </View>
    </Card>
  );
}
