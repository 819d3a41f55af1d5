import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/count-format';
import { getUserMessage } from '@/lib/user-error';

import { useRateTableSummary } from './hooks';
import type { RateTableSummary } from './queries';
import { RateBadge } from './rate-badge';
import { ReplaceTableSheet } from './replace-table-sheet';
import { useTableReplacement } from './use-table-replacement';

const TITLE = 'Rate table';

const FAILURE_MESSAGE =
  'Check that the file is on this phone and that there is free space, then try again.';

const EXAMPLE_FILE = JSON.stringify(
  {
    version: '2027-04',
    rates: [
      { countryCode: 'DE', countryName: 'Germany', dailyRate: 12.34, effectiveFrom: '2027-04-01' },
    ],
  },
  null,
  2,
);

function RateTableDetail({ summary }: { summary: RateTableSummary }): ReactElement {
  const { replacement, isBusy, error, loadReplacement, confirmReplacement, cancelReplacement } =
    useTableReplacement();

  return (
    <Screen>
      <StackHeader title={TITLE} />
      <ScreenScrollView>
        <Card>
          <View className="flex-row items-center justify-between">
            <Text size="secondary" color="text-muted">
              Version in use
            </Text>
            {summary.isBuiltIn ? (
              <Badge label="Built in" tone="accent" />
            ) : (
              <RateBadge rateLabel="imported" />
            )}
          </View>
          <Text size="title" weight="bold">
            {summary.version}
          </Text>
          <Text size="secondary" color="text-muted">
            {formatCount(summary.countryCount, 'country', 'countries')}
          </Text>
        </Card>
        {!summary.isBuiltIn && (
          <Button
            label="Restore the built-in table"
            variant="surface"
            size="medium"
            className="mt-3"
            onPress={() => loadReplacement('builtIn')}
          />
        )}

        <SectionHeader title="Have newer rates?" />
        <Card className="gap-3">
          <Text size="secondary">
            Import them as a JSON file laid out like this example, with each rate in pounds. It
            replaces the whole table.
          </Text>
          <View className="rounded-tile bg-surface-muted p-3">
            <Text selectable size="secondary" color="text-muted">
              {EXAMPLE_FILE}
            </Text>
          </View>
        </Card>
      </ScreenScrollView>

      <ScreenFooter>
        {error && (
          <Notice
            tone="danger"
            title="Nothing was changed"
            message={getUserMessage(error, FAILURE_MESSAGE)}
          />
        )}
        <Button
          label="Import a rate file"
          icon={FileUp}
          isBusy={isBusy}
          onPress={() => loadReplacement('file')}
        />
      </ScreenFooter>

      <ReplaceTableSheet
        current={summary}
        replacement={replacement}
        onConfirm={confirmReplacement}
        onClose={cancelReplacement}
      />
    </Screen>
  );
}

export function RateTableScreen(): ReactElement {
  const query = useRateTableSummary();

  return (
    <RecordLoader query={query} title={TITLE} recordName="rate table" skeleton={<CardSkeleton />}>
      {(summary) => <RateTableDetail summary={summary} />}
    </RecordLoader>
  );
}
