import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text, type TextColor } from '@/components/ui/text';
import { VEHICLE_KIND_LABELS } from '@/features/vehicles/vehicle-kinds';
import { formatCount } from '@/lib/count-format';
import { formatPence } from '@/lib/money';

import { formatMileCount } from '../distance';
import type { VehicleKindRelief } from '../tax-relief';

type AmountLineProps = {
  label: string;
  detail?: string;
  amountPence: number;
  resultColor?: TextColor;
};

function AmountLine({ label, detail, amountPence, resultColor }: AmountLineProps): ReactElement {
  const weight = resultColor === undefined ? 'medium' : 'semibold';

  return (
    <View accessible>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text weight={weight} className="shrink">
          {label}
        </Text>
        <Text weight={weight} color={resultColor} isTabular>
          {formatPence(amountPence)}
        </Text>
      </View>
      {detail !== undefined && (
        <Text size="secondary" color="text-muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function VehicleKindCard({ kind }: { kind: VehicleKindRelief }): ReactElement {
  const title = VEHICLE_KIND_LABELS[kind.vehicleKind];
  const bandLines = kind.bands.map(
    (band) => `${formatMileCount(band.distanceTenthsOfMile)} × ${band.ratePence}p`,
  );

  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} detail={formatCount(kind.journeyCount, 'journey')} />
      <Card className="gap-3">
        <AmountLine
          label="Approved amount"
          detail={bandLines.length > 0 ? bandLines.join('\n') : undefined}
          amountPence={kind.approvedPence}
        />
        <AmountLine label="MMA received" amountPence={-kind.mmaPence} />
        {kind.otherPaymentsPence > 0 && (
          <AmountLine label="Other payments" amountPence={-kind.otherPaymentsPence} />
        )}

        <View className="h-px bg-divider" />
        {kind.taxableExcessPence > 0 ? (
          <AmountLine
            label="Taxable excess"
            amountPence={kind.taxableExcessPence}
            resultColor="warning"
          />
        ) : (
          <AmountLine label="Relief" amountPence={kind.reliefPence} resultColor="accent" />
        )}
      </Card>
    </View>
  );
}
