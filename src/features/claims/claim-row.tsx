import { router } from 'expo-router';
import { Fragment, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '@/components/status-badge';
import { StatusSwipeRow } from '@/components/status-swipe-row';
import { IconTile } from '@/components/ui/icon-tile';
import { MAX_DISPLAY_FONT_SCALE, Text } from '@/components/ui/text';
import { formatPence } from '@/lib/money';
import { useToday } from '@/lib/today';

import { CATEGORIES } from './categories';
import { type ClaimRowVariant, getClaimDetails } from './claim-details';
import { useAdvanceClaimStatus } from './hooks';
import type { ClaimListItem } from './queries';

/** The claim is spread into props, so that memo compares its values after each refresh. */
type ClaimRowProps = ClaimListItem & { variant: ClaimRowVariant };

function ClaimSubtitle({ variant, ...claim }: ClaimRowProps): ReactElement {
  const { summary, warnings } = getClaimDetails(claim, variant, useToday());

  return (
    <>
      {summary}
      {warnings.map(({ text, color }, index) => (
        <Fragment key={text}>
          {index === 0 && variant === 'all' ? '\n' : ' · '}
          <Text size="secondary" weight="medium" color={color}>
            {text}
          </Text>
        </Fragment>
      ))}
    </>
  );
}

export const ClaimRow = memo(function ClaimRow({ variant, ...claim }: ClaimRowProps): ReactElement {
  const advanceStatus = useAdvanceClaimStatus();
  const { label, icon, tone } = CATEGORIES[claim.category];

  return (
    <StatusSwipeRow
      recordId={claim.id}
      status={claim.status}
      title={claim.description || label}
      subtitle={<ClaimSubtitle {...claim} variant={variant} />}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        <View className="items-end gap-0.5">
          <Text weight="semibold" isTabular maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {formatPence(claim.amountPence)}
          </Text>
          {variant === 'all' && <StatusBadge status={claim.status} />}
        </View>
      }
      onPress={() => router.navigate({ pathname: '/claims/[id]', params: { id: claim.id } })}
      onAdvance={() => advanceStatus({ ids: [claim.id] }, claim.status)}
    />
  );
});
