import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatRow, StatTile } from '@/components/ui/stat';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BASIC_TAX_RATE_PERCENT } from '@/config/hmrc-mileage';
import { formatPence } from '@/lib/money';

import { BandProgress } from './band-progress';
import { formatMiles } from './distance';
import { ReliefHeadline } from './relief-headline';
import { calculateTaxSavingPence, type TaxRelief } from './tax-relief';

/** Covers the card's top right corner, so that a full touch target adds no height to the card. */
function BreakdownLink(): ReactElement {
  return (
    <Touchable
      className="absolute top-0 right-0 flex-row items-center gap-0.5 py-4 pr-3 pl-4"
      onPress={() => router.navigate('/mileage/breakdown')}
    >
      <Text
        size="secondary"
        weight="semibold"
        color="accent"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        Breakdown
      </Text>
      <Icon icon={ChevronRight} size={16} color="accent" />
    </Touchable>
  );
}

/** Two payments take a line of their own, so that the card's four tiles form a grid. */
function PaymentTiles({ relief }: { relief: TaxRelief }): ReactElement {
  const mmaTile = <StatTile label="MMA received" value={formatPence(relief.mmaPence)} />;
  if (relief.otherPaymentsPence === 0) {
    return mmaTile;
  }

  return (
    <View className="w-full">
      <StatRow>
        {mmaTile}
        <StatTile label="Other payments" value={formatPence(relief.otherPaymentsPence)} />
      </StatRow>
    </View>
  );
}

export function SummaryCard({ relief }: { relief: TaxRelief }): ReactElement {
  const savingPence = calculateTaxSavingPence(relief.reliefPence, BASIC_TAX_RATE_PERCENT);

  return (
    <Card className="gap-3.5">
      <ReliefHeadline
        relief={relief}
        reliefCaption={`Worth ${formatPence(savingPence)} at ${BASIC_TAX_RATE_PERCENT}% tax`}
      />
      <BreakdownLink />
      <StatRow>
        <StatTile label="Business miles" value={formatMiles(relief.distanceTenthsOfMile)} />
        <StatTile label="Approved" value={formatPence(relief.approvedPence)} />
        <PaymentTiles relief={relief} />
      </StatRow>
      <BandProgress relief={relief} />
    </Card>
  );
}
