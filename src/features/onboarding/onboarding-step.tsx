import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ILLUSTRATION_CARD_STYLE } from '@/components/ui/empty-state';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

/** In a shorter window the illustration would push the notices out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

type OnboardingStepProps = {
  /** The content of a decorative card. */
  illustration: ReactNode;
  title: string;
  children: ReactNode;
  buttons: ReactNode;
};

export function OnboardingStep({
  illustration,
  title,
  children,
  buttons,
}: OnboardingStepProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();

  return (
    <>
      <ScreenScrollView>
        {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
          <View className="grow items-center justify-center pt-4 pb-8">
            <Card aria-hidden className="w-72" style={ILLUSTRATION_CARD_STYLE}>
              {illustration}
            </Card>
          </View>
        )}
        <Text role="heading" size="title" weight="bold" className="mb-4">
          {title}
        </Text>
        <View className="gap-3.5">{children}</View>
      </ScreenScrollView>
      <ScreenFooter>{buttons}</ScreenFooter>
    </>
  );
}
