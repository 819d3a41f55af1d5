import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { CountryFlag } from '@/components/ui/country-flag';
import { HeroAmount } from '@/components/ui/hero-amount';
import { IconTile } from '@/components/ui/icon-tile';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { INDEPENDENCE_NOTICE } from '@/config/notices';

import { OnboardingStep } from './onboarding-step';

const NOTICES = [
  {
    icon: Smartphone,
    title: 'Stays on your phone',
    message: 'No account, no tracking, no signal needed.',
  },
  {
    icon: Archive,
    title: 'You keep the backup',
    message: 'Make one in case you lose your phone.',
  },
  { icon: Info, title: 'Not an official app', message: INDEPENDENCE_NOTICE },
];

function EventIllustration(): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2.5">
        <CountryFlag countryCode="GB" size={28} />
        <Text weight="medium" className="flex-1">
          Range week
        </Text>
        <Badge label="Day 2 of 5" tone="accent" />
      </View>
      <View>
        <Text size="secondary" color="text-muted">
          Left today
        </Text>
        <HeroAmount amountPence={2140} />
      </View>
      <ProgressBar value={860} maximum={3000} />
    </View>
  );
}

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactElement {
  return (
    <OnboardingStep
      illustration={<EventIllustration />}
      title={'Know what’s left.\nClaim what’s yours.'}
      buttons={
        <>
          <Button label="Continue" onPress={onContinue} />
          <Button
            label="Restore a backup"
            variant="link"
            size="medium"
            onPress={() => router.navigate('/backup/restore')}
          />
        </>
      }
    >
      <RowGroup>
        {NOTICES.map(({ icon, title, message }) => (
          <View key={title} accessible className="flex-row items-center gap-3 px-4 py-3">
            <IconTile icon={icon} tone="accent" />
            <View className="flex-1">
              <Text weight="medium">{title}</Text>
              <Text size="secondary" color="text-muted">
                {message}
              </Text>
            </View>
          </View>
        ))}
      </RowGroup>
    </OnboardingStep>
  );
}
