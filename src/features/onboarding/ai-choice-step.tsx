import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { AI_CONSENT_TEXT } from '@/features/receipt-reading/consent';
import { useSetAiEnabled } from '@/features/receipt-reading/hooks';

import { OnboardingStep } from './onboarding-step';

function ReceiptIllustration(): ReactElement {
  return (
    <View className="gap-3">
      {['w-28', 'w-36', 'w-20'].map((widthClassName) => (
        <View key={widthClassName} className="flex-row justify-between pt-1">
          <View className={`h-2 rounded-full bg-divider ${widthClassName}`} />
          <View className="h-2 w-9 rounded-full bg-divider" />
        </View>
      ))}
      <View className="mt-1 items-end gap-1 border-t border-divider pt-2">
        <View className="w-full flex-row items-center justify-between">
          <Text weight="medium">Total</Text>
          <Text size="title" weight="bold">
            £18.40
          </Text>
        </View>
        <Badge label="Suggested, please check" tone="warning" icon={ScanText} />
      </View>
    </View>
  );
}

type AiChoiceStepProps = { onBack: () => void; onSaved: () => void };

export function AiChoiceStep({ onBack, onSaved }: AiChoiceStepProps): ReactElement {
  const [isOn, setIsOn] = useState(false);
  const { mutate: setAiEnabled, isPending } = useSetAiEnabled();

  function saveChoice(): void {
    setAiEnabled(isOn, {
      onSuccess: onSaved,
      onError: () =>
        showToast({ message: 'Couldn’t save your choice. Try again.', tone: 'danger' }),
    });
  }

  return (
    <OnboardingStep
      illustration={<ReceiptIllustration />}
      title={'Type the total,\nor let AI read it.'}
      buttons={
        <>
          <Button label="Get started" isBusy={isPending} onPress={saveChoice} />
          <Button label="Back" variant="link" size="medium" onPress={onBack} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title="AI receipt reading"
          subtitle={isOn ? 'On. Add your API key in Settings.' : 'Off. Nothing leaves your phone.'}
          trailing={<Switch label="AI receipt reading" isOn={isOn} onChange={setIsOn} />}
        />
        <View className="gap-0.5 px-4 py-3">
          <Text size="secondary" weight="medium">
            If you turn it on
          </Text>
          <Text size="secondary" color="text-muted">
            {AI_CONSENT_TEXT}
          </Text>
        </View>
      </RowGroup>
      <Text size="secondary" color="text-muted" className="px-1">
        It needs your own API key from a provider. You can change this at any time in Settings.
      </Text>
    </OnboardingStep>
  );
}
