import { useRef, useState } from 'react';

import { MAX_RECEIPTS_PER_CLAIM } from '@/config/limits';
import type { ReceiptRecord } from '@/lib/database/schema/receipts';
import { useServices } from '@/lib/services/context';
import type { ImagePicker, ImagePickResult } from '@/lib/services/file-types';
import { UserError } from '@/lib/user-error';

import { useStartReading } from './hooks';
import { type CaptureFailure, importReceipts, PICKER_FAILURE } from './import-receipts';
import { addFormReceipt, getReceiptEdits, NO_RECEIPT_EDITS } from './receipt-edits';
import { deleteReceiptFiles } from './receipt-files';

/** `pendingResult` is what a picker returned after Android had ended the app. */
type CaptureSource = 'camera' | 'library' | 'pendingResult';

export type ReceiptCapture = {
  isSheetOpen: boolean;
  /** True from the picker's launch until its last image is stored. */
  isCapturing: boolean;
  deniedSource: CaptureSource | null;
  failure: CaptureFailure | null;
  openSheet: () => void;
  closeSheet: () => void;
  captureReceipts: (source: CaptureSource) => Promise<void>;
  /** Waits for a capture in progress, and rejects with a UserError when it loses an image. */
  waitForCapture: () => Promise<void>;
};

async function pickImages(
  imagePicker: ImagePicker,
  source: CaptureSource,
  capacity: number,
): Promise<ImagePickResult> {
  switch (source) {
    case 'camera':
      return imagePicker.takePhoto();
    case 'library':
      return imagePicker.pickFromLibrary(capacity);
    case 'pendingResult':
      return { outcome: 'picked', uris: await imagePicker.getPendingUris() };
  }
}

export function useReceiptCapture(formId: string, claimId: string): ReceiptCapture {
  const services = useServices();
  const startReading = useStartReading();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [deniedSource, setDeniedSource] = useState<CaptureSource | null>(null);
  const [failure, setFailure] = useState<CaptureFailure | null>(null);
  const activeCaptureRef = useRef<Promise<CaptureFailure | null>>(null);

  async function attachReceipt(receipt: ReceiptRecord): Promise<void> {
    if (addFormReceipt(formId, receipt)) {
      startReading(receipt);
    } else {
      await deleteReceiptFiles(services.fileStore, [receipt.fileName]);
    }
  }

  async function pickAndImport(source: CaptureSource): Promise<CaptureFailure | null> {
    const { kept, added } = getReceiptEdits(formId) ?? NO_RECEIPT_EDITS;
    const capacity = MAX_RECEIPTS_PER_CLAIM - kept.length - added.length;

    const result = await pickImages(services.imagePicker, source, capacity);
    if (result.outcome === 'denied') {
      setDeniedSource(source);
      return null;
    }

    setIsSheetOpen(false);
    const pickedUris = result.outcome === 'picked' ? result.uris : [];
    return importReceipts(services, { claimId, pickedUris, capacity, onImported: attachReceipt });
  }

  async function captureReceipts(source: CaptureSource): Promise<void> {
    if (activeCaptureRef.current !== null) {
      return;
    }

    setIsCapturing(true);
    activeCaptureRef.current = pickAndImport(source).catch(() => {
      setIsSheetOpen(false);
      return PICKER_FAILURE;
    });
    setFailure(await activeCaptureRef.current);
    activeCaptureRef.current = null;
    setIsCapturing(false);
  }

  async function waitForCapture(): Promise<void> {
    const activeFailure = await activeCaptureRef.current;
    if (activeFailure !== null) {
      throw new UserError(`Receipt capture failed during a save: claimId=${claimId}`, {
        userMessage: `${activeFailure.title}. Check the receipts, then save again.`,
      });
    }
  }

  function openSheet(): void {
    setDeniedSource(null);
    setFailure(null);
    setIsSheetOpen(true);
  }

  return {
    isSheetOpen,
    isCapturing,
    deniedSource,
    failure,
    openSheet,
    closeSheet: () => setIsSheetOpen(false),
    captureReceipts,
    waitForCapture,
  };
}
