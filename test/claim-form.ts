import { claims } from '@/lib/database/schema/claims';
import { receipts } from '@/lib/database/schema/receipts';

import { pressButton, waitUntilAbsent } from './controls';
import { stubPickedImages } from './pickers';

export function listClaimRows(services) {
  return services.database.select().from(claims);
}

export function listReceiptRows(services) {
  return services.database.select().from(receipts);
}

export async function pickFromLibrary(services, imageCount = 1) {
  await stubPickedImages(services, imageCount);

  await pressButton('Add receipt');
  await pressButton(/^Library/);
}

export async function addReceipts(services, imageCount = 1) {
  await pickFromLibrary(services, imageCount);
  await waitUntilAbsent('Adding…');
}

export async function saveClaim() {
  await pressButton('Save claim');
  await waitUntilAbsent('Save claim');
}

export async function discardForm() {
  await pressButton('Close');
  await pressButton('Discard');
  await waitUntilAbsent('Save claim');
}

export async function deleteReceipt(receiptNumber: number) {
  await pressButton(`View receipt ${receiptNumber}`);
  await pressButton('Delete receipt');
  await pressButton('Delete');
  await waitUntilAbsent('Delete this receipt?');
}
