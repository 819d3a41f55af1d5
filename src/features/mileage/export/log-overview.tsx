import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { StatRow, StatTile } from '@/components/ui/stat';
import { formatCount } from '@/lib/count-format';
import { formatPence } from '@/lib/money';

import { formatMiles } from '../distance';
import { ReliefHeadline } from '../relief-headline';
import type { TaxRelief } from '../tax-relief';
import { UnconfirmedRatesNotice } from '../unconfirmed-rates-notice';

type LogOverviewProps = {
  relief: TaxRelief;
  /** The number of journeys that lack a postcode. */
  incompleteCount: number;
};

export function LogOverview({ relief, incompleteCount }: LogOverviewProps): ReactElement {
  return (
    <View className="gap-3">
      <Card className="gap-3.5">
        <ReliefHeadline
          relief={relief}
          reliefCaption={`From ${formatCount(relief.journeyCount, 'journey')}`}
        />
        <StatRow>
          <StatTile label="Business miles" value={formatMiles(relief.distanceTenthsOfMile)} />
          <StatTile label="Approved" value={formatPence(relief.approvedPence)} />
          <StatTile label="Received" value={formatPence(relief.receivedPence)} />
        </StatRow>
      </Card>

      <UnconfirmedRatesNotice relief={relief} />
      {incompleteCount > 0 ? (
        <Notice
          tone="warning"
          title={`${formatCount(incompleteCount, 'journey lacks', 'journeys lack')} a postcode`}
          message="HMRC asks for start and end postcodes. Add them below, or share the log as it is."
        />
      ) : (
        <Notice
          tone="accent"
          icon={CircleCheck}
          message="Every journey has the reason and postcodes that HMRC asks for."
        />
      )}
    </View>
  );
}
