import { getLocalDate } from '@/lib/calendar-date';
import { formatDateWithYear } from '@/lib/date-format';
import { createPdfFile, type ExportFile } from '@/lib/export/export-file';
import type { Html } from '@/lib/export/html';
import type { ImageSize } from '@/lib/services/file-types';
import type { Services } from '@/lib/services/types';
import { UserError } from '@/lib/user-error';

import {
  type AuditClaim,
  type AuditReceipt,
  getClaimTitle,
  listAvailableReceipts,
} from './audit-claim';
import { type AuditPack, getPackTitle } from './audit-pack';
import { renderPackDocument } from './pack-document';
import { type PrintImage, renderReceiptPage } from './receipt-page';

/** The printer's WebView holds every image at once, and can hang when memory runs out. */
export const MAX_PDF_IMAGE_COUNT = 40;

/** About 145 dots per inch when a photograph fills the page. */
const MAX_SHORT_EDGE_PIXELS = 900;

function getPrintWidth({ width, height }: ImageSize): number {
  const scale = Math.min(MAX_SHORT_EDGE_PIXELS / Math.min(width, height), 1);

  return Math.round(width * scale);
}

async function loadPrintImage(
  { fileStore, imageResizer }: Services,
  uri: string,
): Promise<PrintImage> {
  const sourceUri = await fileStore.resolveImageUri(uri);
  if (sourceUri === null) {
    throw new Error(`File not found: uri=${uri}`);
  }

  const {
    uri: resizedUri,
    width,
    height,
  } = await imageResizer.resizeImage(sourceUri, getPrintWidth);
  try {
    return { width, height, base64: await fileStore.readBase64(resizedUri) };
  } finally {
    await fileStore.deleteFile(resizedUri);
  }
}

async function loadReceiptPage(
  services: Services,
  claim: AuditClaim,
  receipt: AuditReceipt,
): Promise<Html> {
  try {
    return renderReceiptPage(claim, receipt, await loadPrintImage(services, receipt.uri));
  } catch (error) {
    throw new UserError(`Failed to load the print image: uri=${receipt.uri}`, {
      userMessage: `A receipt for “${getClaimTitle(claim)}” on ${formatDateWithYear(claim.date)} couldn’t be added. Check that receipt and your phone’s free space, or share the ZIP.`,
      cause: error,
    });
  }
}

export async function createPackPdf(services: Services, pack: AuditPack): Promise<ExportFile> {
  // In sequence, so that only one image is decoded at a time.
  const receiptPages: Html[] = [];
  for (const claim of pack.claims) {
    for (const receipt of listAvailableReceipts(claim)) {
      receiptPages.push(await loadReceiptPage(services, claim, receipt));
    }
  }

  return createPdfFile(services, {
    title: getPackTitle(pack),
    markup: renderPackDocument(pack, getLocalDate(services.clock.getNow()), receiptPages),
  });
}
