import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, RowGroup } from '@/components/ui/card';
import { StackHeader } from '@/components/ui/header';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RecordLoader } from '@/components/ui/record-loader';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { CardSkeleton } from '@/components/ui/skeleton';
import { StatRow, StatTile } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { BASIC_TAX_RATE_PERCENT, HIGHER_TAX_RATE_PERCENT } from '@/config/hmrc-mileage';
import { formatPence } from '@/lib/money';

import { ClaimGuidance } from './claim-guidance';
import { VehicleKindCard } from './vehicle-kind-card';
import { useTaxYearSummary } from '../hooks';
import type { TaxYearSummary } from '../queries';
import { ReliefHeadline } from '../relief-headline';
import { useSelectedTaxYear } from '../selected-tax-year';
import { calculateTaxSavingPence, type TaxRelief } from '../tax-relief';
import { UnconfirmedRatesNotice } from '../unconfirmed-rates-notice';

function ReliefValueCard({ relief }: { relief: TaxRelief }): ReactElement {
  return (
    <Card className="gap-3.5">
      <ReliefHeadline
        relief={relief}
        reliefCaption="Relief lowers your taxable income. You get back the tax on it, not the whole amount."
      />
      {relief.reliefPence > 0 && (
        <StatRow>
          {[BASIC_TAX_RATE_PERCENT, HIGHER_TAX_RATE_PERCENT].map((taxRatePercent) => (
            <StatTile
              key={taxRatePercent}
              label={`Worth at ${taxRatePercent}% tax`}
              value={formatPence(calculateTaxSavingPence(relief.reliefPence, taxRatePercent))}
            />
          ))}
        </StatRow>
      )}
      <UnconfirmedRatesNotice relief={relief} />
    </Card>
  );
}

function PaymentsSection({ summary }: { summary: TaxYearSummary }): ReactElement {
  const { mmaPenceByStatus, otherPaymentsPence } = summary;

  return (
    <>
      <SectionHeader title="MMA and other payments" />
      <RowGroup>
        <View className="gap-3 p-4">
          <StatRow>
            <StatTile label="To submit" value={formatPence(mmaPenceByStatus.draft)} />
            <StatTile label="Waiting" value={formatPence(mmaPenceByStatus.submitted)} />
            <StatTile label="Paid" value={formatPence(mmaPenceByStatus.paid)} />
          </StatRow>
          <Text size="secondary" color="text-muted">
            All of this MMA counts as received, so that an unpaid claim does not overstate your
            relief.
          </Text>
        </View>
        <ListRow
          leading={<IconTile icon={Banknote} />}
          title="Other travel payments"
          subtitle={
            otherPaymentsPence > 0 ? formatPence(otherPaymentsPence) : 'Such as Home to Duty pay'
          }
          hasChevron
          onPress={() => router.navigate('/mileage/other-payments')}
        />
      </RowGroup>
    </>
  );
}

export function BreakdownScreen(): ReactElement {
  const taxYear = useSelectedTaxYear();
  const title = `${taxYear} breakdown`;

  return (
    <RecordLoader
      query={useTaxYearSummary(taxYear)}
      title={title}
      recordName="tax year"
      skeleton={<CardSkeleton />}
    >
      {(summary) => (
        <Screen>
          <StackHeader title={title} />
          <ScreenScrollView>
            <ReliefValueCard relief={summary} />
            {summary.kinds.map((kind) => (
              <VehicleKindCard key={kind.vehicleKind} kind={kind} />
            ))}
            <PaymentsSection summary={summary} />
            <ClaimGuidance relief={summary} />
            <Text size="secondary" color="text-muted" className="px-1 pt-3">
              HMRC compares each kind of vehicle with its own payments. These figures are for
              guidance only.
            </Text>
          </ScreenScrollView>
        </Screen>
      )}
    </RecordLoader>
  );
}
