import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServices } from '@/lib/services/context';
import { useFlag } from '@/lib/services/use-flag';
import { useAndroidBack } from '@/lib/use-android-back';

import { AiChoiceStep } from './ai-choice-step';
import { AppLogo } from './app-logo';
import { WelcomeStep } from './welcome-step';

export function OnboardingScreen(): ReactElement {
  const { flagStore, clock } = useServices();
  const isOnboarded = useFlag('onboardedAt') !== null;
  const [stepNumber, setStepNumber] = useState<1 | 2>(1);
  const stepText = `Step ${stepNumber} of 2`;

  // A restore sets the flag from another screen, so this waits for focus.
  useFocusEffect(
    useCallback(() => {
      if (isOnboarded) {
        router.dismissTo('/');
      }
    }, [isOnboarded]),
  );

  useAnnouncement(stepText);
  useAndroidBack(stepNumber === 2, () => setStepNumber(1));

  function finishOnboarding(): void {
    flagStore.setFlag('onboardedAt', clock.getNow().toISOString());
  }

  return (
    <Screen>
      <View className="min-h-15 flex-row items-center gap-2.5 px-4 pt-1 pb-3">
        <AppLogo size={38} />
        <Text size="figure" weight="bold" className="grow">
          Daysack
        </Text>
        <Text size="secondary" color="text-muted" className="shrink">
          {stepText}
        </Text>
      </View>
      {stepNumber === 1 ? (
        <WelcomeStep onContinue={() => setStepNumber(2)} />
      ) : (
        <AiChoiceStep onBack={() => setStepNumber(1)} onSaved={finishOnboarding} />
      )}
    </Screen>
  );
}
