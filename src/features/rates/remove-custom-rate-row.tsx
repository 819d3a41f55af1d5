import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useConfirmation } from '@/components/ui/confirmation';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import type { CustomRateRecord } from '@/lib/database/schema/rates';
import { formatPence } from '@/lib/money';

import { getCountryName } from './countries';
import { useDeleteCustomRate } from './hooks';

export function RemoveCustomRateRow({
  customRate,
}: {
  customRate: CustomRateRecord;
}): ReactElement {
  const { countryCode, dailyRatePence } = customRate;
  const requestConfirmation = useConfirmation();
  const { mutate: deleteRate } = useDeleteCustomRate(countryCode);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your rate?',
      message: `New events in ${getCountryName(countryCode)} will no longer start from ${formatPence(dailyRatePence)}. Events that you already have keep their rates.`,
      confirmLabel: 'Remove rate',
    });

    if (isConfirmed) {
      deleteRate(undefined, {
        onError: () =>
          showToast({ tone: 'danger', message: 'Couldn’t remove the rate. Try again.' }),
      });
    }
  }

  return (
    <ListRow
      title="Remove your rate"
      leading={<IconTile icon={Trash} tone="danger" />}
      onPress={confirmRemoval}
    />
  );
}
