import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcement';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { ScreenScrollView } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';

import { type Stage, STAGE_LABELS } from './stages';

type StageProgressProps = { title: string; stages: readonly Stage[]; currentStage: Stage };

/** The body of a screen while its task runs. */
export function StageProgress({ title, stages, currentStage }: StageProgressProps): ReactElement {
  const currentIndex = stages.indexOf(currentStage);
  const description = `${STAGE_LABELS[currentStage]}, step ${currentIndex + 1} of ${stages.length}`;

  useAnnouncement(description);

  return (
    <ScreenScrollView>
      <View className="grow justify-center pb-16">
        <Text role="heading" size="figure" weight="bold" className="text-center">
          {title}
        </Text>
        <Text color="text-muted" className="mt-2 mb-6 text-center">
          Keep Daysack open until this finishes.
        </Text>

        <Card accessible role="progressbar" aria-label={description} className="gap-4">
          {stages.map((stage, index) => (
            <View key={stage} className="flex-row items-center gap-3">
              {index < currentIndex && <Icon icon={CircleCheck} color="accent" />}
              {index === currentIndex && <Spinner />}
              {index > currentIndex && <Icon icon={Circle} color="text-muted" />}
              <Text
                weight="medium"
                color={index === currentIndex ? 'text' : 'text-muted'}
                className="flex-1"
              >
                {STAGE_LABELS[stage]}
              </Text>
            </View>
          ))}
          <ProgressBar value={currentIndex + 1} maximum={stages.length + 1} />
        </Card>
      </View>
    </ScreenScrollView>
  );
}
