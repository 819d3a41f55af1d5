import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { claims } from '@/lib/database/schema/claims';
import { receipts } from '@/lib/database/schema/receipts';

import { pressButton } from './render-app';
import { buildJpegBytes } from './services';

export function listClaimRows(services) {
  return services.database.select().from(claims);
}

export function listReceiptRows(services) {
  return services.database.select().from(receipts);
}

/** Every file on the device, the cache included. */
export function listAllFileNames(services): string[] {
  return [...services.fileStore.files.keys()].map((uri) => uri.split('/').at(-1));
}

/** Writes the originals that a picker leaves in the cache. */
export async function writePickedImages({ fileStore }, imageCount = 1) {
  const uris = Array.from({ length: imageCount }, () =>
    fileStore.getCacheUri('ImagePicker', `${randomUUID()}.jpg`),
  );
  await Promise.all(uris.map((uri) => fileStore.writeFile(uri, buildJpegBytes(uri))));

  return uris;
}

export async function pickFromLibrary(services, imageCount = 1) {
  const uris = await writePickedImages(services, imageCount);
  services.imagePicker.pickFromLibrary.mockResolvedValueOnce({ outcome: 'picked', uris });

  await pressButton('Add receipt');
  await pressButton(/^Library/);
}

export async function addReceipts(services, imageCount = 1) {
  await pickFromLibrary(services, imageCount);
  await waitUntilAbsent('Adding…');
}

export function waitUntilAbsent(text: string) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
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

export async function selectStatus(statusLabel: string) {
  await pressButton(/^Status:/);
  fireEvent.press(await screen.findByRole('radio', { name: statusLabel }));
}

/** Makes calls of `mock` wait, and returns the function that lets them proceed. */
export function suspendCalls(mock: jest.Mock) {
  const implementation = mock.getMockImplementation();
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => {
    resumeCalls = resolve;
  });
  mock.mockImplementation((...parameters) => resumption.then(() => implementation(...parameters)));

  return async () => resumeCalls();
}
