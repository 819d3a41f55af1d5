import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { INDEPENDENCE_NOTICE } from '@/config/notices';
import { AppLogo } from '@/features/onboarding/app-logo';

import { ABOUT_SECTIONS } from './about-sections';
import { APP_VERSION_TEXT } from './app-version';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="About" />
      <ScreenScrollView>
        <View className="items-center pt-2 pb-5">
          <AppLogo size={64} />
          <Text size="figure" weight="bold" className="mt-3">
            Daysack
          </Text>
          <Text size="secondary" color="text-muted">
            {APP_VERSION_TEXT}
          </Text>
        </View>
        <Notice
          tone="info"
          message={`${INDEPENDENCE_NOTICE} Its figures are for guidance only: check them with Unit HR.`}
        />

        {ABOUT_SECTIONS.map((section) => (
          <View key={section.title}>
            <SectionHeader title={section.title} />
            <RowGroup>
              {section.topics.map(({ title, text }) => (
                <View key={title} accessible className="gap-0.5 px-4 py-3.5">
                  <Text weight="medium">{title}</Text>
                  <Text size="secondary" color="text-muted">
                    {text}
                  </Text>
                </View>
              ))}
            </RowGroup>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
