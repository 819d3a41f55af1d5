import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CountryFlag } from '@/components/ui/country-flag';
import { HeroAmount } from '@/components/ui/hero-amount';
import { Notice } from '@/components/ui/notice';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { formatCountryAndDates } from '@/features/events/event-text';
import { formatCount } from '@/lib/count-format';
import { formatInteger } from '@/lib/decimal';
import { useToday } from '@/lib/today';

import type { AuditPack } from './audit-pack';

type PackOverviewProps = {
  pack: AuditPack;
  /** The number of claims that lack a receipt or a receipt's file. */
  incompleteCount: number;
};

function PackCard({ pack }: { pack: AuditPack }): ReactElement {
  const { event, totalPence, claims, imageCount, journeys } = pack;
  const today = useToday();

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <CountryFlag countryCode={event.countryCode} size={40} />
        <View className="flex-1">
          <Text size="heading" weight="semibold">
            {event.name}
          </Text>
          <Text size="secondary" color="text-muted">
            {formatCountryAndDates(event, today)}
          </Text>
        </View>
      </View>
      <View accessible>
        <Text size="secondary" color="text-muted">
          Total claimed
        </Text>
        <HeroAmount amountPence={totalPence} />
      </View>
      <StatRow>
        <StatTile label="Claims" value={formatInteger(claims.length)} />
        <StatTile label="Receipts" value={formatInteger(imageCount)} />
        <StatTile label="Journeys" value={formatInteger(journeys.length)} />
      </StatRow>
    </Card>
  );
}

export function PackOverview({ pack, incompleteCount }: PackOverviewProps): ReactElement {
  return (
    <View className="gap-3">
      <PackCard pack={pack} />
      {incompleteCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(incompleteCount, 'claim lacks', 'claims lack')} a receipt`}
          message="The pack marks what is missing. Add receipts below, or share it as it is."
        />
      )}
      {incompleteCount === 0 && pack.claims.length > 0 && (
        <Notice tone="accent" icon={CircleCheck} message="Every claim has a receipt." />
      )}
    </View>
  );
}
