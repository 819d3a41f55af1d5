import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { EventSummary } from '@/features/events/queries';
import { formatPence } from '@/lib/money';

import { BalanceCaption, LimitBar, SpentCaption } from '../limit-bar';

export function ClaimLimitCard({
  summary: { event, totalPence },
}: {
  summary: EventSummary;
}): ReactElement {
  if (event.claimLimitPence === null) {
    return (
      <RowGroup>
        <ListRow
          title="No claim limit"
          subtitle={`All claims come to ${formatPence(totalPence)}`}
          trailing={
            <Text weight="semibold" color="accent">
              Set limit
            </Text>
          }
          onPress={() => router.navigate(`/events/${event.id}/edit`)}
        />
      </RowGroup>
    );
  }

  const spending = { spentPence: totalPence, limitPence: event.claimLimitPence };

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="semibold">Claim limit</Text>
        <SpentCaption
          {...spending}
          size="body"
          suffix={`of ${formatPence(event.claimLimitPence)}`}
        />
      </View>
      <LimitBar {...spending}>
        <Text size="secondary" color="text-muted">
          All claims
        </Text>
        <BalanceCaption {...spending} />
      </LimitBar>
    </Card>
  );
}
