import { useMutation, useQuery } from '@tanstack/react-query';
import type { ImageProps } from 'expo-image';
import { useState } from 'react';

import { announceText } from '@/components/ui/announcement';
import { showToast } from '@/components/ui/toast';
import { readReceipt } from '@/features/receipt-reading/read-receipt';
import { getReaderSetup, getReaderStatus } from '@/features/receipt-reading/reader-setup';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { getReceiptUri } from '@/lib/receipt-uri';
import { useServices } from '@/lib/services/context';

import { updateReading } from './queries';
import { PENDING_READING, useReadingStore } from './reading-store';
import { describeReading } from './reading-text';
import { shareReceipt } from './share-receipt';

type ReceiptImageState = {
  imageProps: Pick<ImageProps, 'source' | 'cachePolicy' | 'onError'>;
  /** The file is missing or cannot be decoded. */
  isUnavailable: boolean;
};

export function useReceiptImage(fileName: string): ReceiptImageState {
  const { fileStore } = useServices();
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const { data: source, isError } = useQuery({
    queryKey: ['receipt-image', fileName],
    queryFn: () => fileStore.resolveImageUri(getReceiptUri(fileStore, fileName)),
    staleTime: 'static',
  });

  return {
    // A disk cache would keep a copy of a receipt after its deletion.
    imageProps: { source, cachePolicy: 'memory', onError: () => setHasDecodeError(true) },
    isUnavailable: source === null || isError || hasDecodeError,
  };
}

/** The reading continues after the calling screen closes. It does nothing while AI reading is off. */
export function useStartReading(): (receipt: ReceiptRecord) => void {
  const services = useServices();

  const { mutate } = useMutation({
    // Readings run in series: parallel uploads on a weak signal would all reach the timeout.
    scope: { id: 'receipt-reading' },

    async onMutate({ id }: ReceiptRecord) {
      if (getReaderStatus(await getReaderSetup(services)) === 'ready') {
        useReadingStore.setState({ [id]: PENDING_READING });
      }
    },

    async mutationFn({ id, fileName }: ReceiptRecord) {
      const reading = await readReceipt(services, getReceiptUri(services.fileStore, fileName));

      // The store is written first, so a concurrent save inserts this result or precedes the update.
      useReadingStore.setState({ [id]: reading });
      await updateReading(services.database, id, reading);

      return reading;
    },

    onSuccess(reading) {
      if (reading.aiState !== 'none') {
        const { title, detail } = describeReading(reading);
        announceText(`${title}. ${detail}`);
      }
    },

    onError: () => showToast({ tone: 'danger', message: 'Couldn’t save a receipt’s reading' }),
  });

  return mutate;
}

export function useReceiptSharing(
  receipt: ReceiptRecord,
  index: number,
): { startSharing: () => void; isSharing: boolean } {
  const services = useServices();

  const { mutate, isPending } = useMutation({
    mutationFn: () => shareReceipt(services, receipt, index),
    onError: () => showToast({ tone: 'danger', message: 'Couldn’t share this receipt' }),
  });

  return { startSharing: mutate, isSharing: isPending };
}
