import { randomUUID } from 'node:crypto';

import { migrateDatabase } from '@/lib/database/migrate';
import { getReceiptUri } from '@/lib/receipt-uri';
import { listReceiptsWithFiles, type Seed, writeSeed } from '@dev/seed/seed';
import { createFflateArchiver } from '@dev/stand-ins/archiver';
import { createFakeReader } from '@dev/stand-ins/fake-reader';
import { createHtmlPrinter } from '@dev/stand-ins/pdf-printer';

import { createTestDatabase } from './database';
import { createMemoryFileStore, createMemoryFlagStore, createMemorySecretStore } from './fakes';
import { NOW } from './fixed-clock';

const CAMERA_IMAGE_SIZE = { width: 3000, height: 4000 };

/** Copies the source's bytes, and reports the size that a camera photo would have. */
function createFakeImageResizer(fileStore) {
  return {
    resizeImage: jest.fn(async (sourceUri, getTargetWidth) => {
      const uri = fileStore.getCacheUri(`${randomUUID()}.jpg`);
      const width = getTargetWidth(CAMERA_IMAGE_SIZE);
      await fileStore.copyFile(sourceUri, uri);

      return {
        uri,
        width,
        height: Math.round((width * CAMERA_IMAGE_SIZE.height) / CAMERA_IMAGE_SIZE.width),
      };
    }),
  };
}

/** The services of an onboarded app that holds `seed`. renderApp adds the picker components. */
export async function createTestServices(seed: Seed = {}) {
  const fileStore = createMemoryFileStore();

  const services = {
    database: createTestDatabase(),
    fileStore,
    imagePicker: {
      takePhoto: jest.fn().mockResolvedValue({ outcome: 'cancelled' }),
      pickFromLibrary: jest.fn().mockResolvedValue({ outcome: 'cancelled' }),
      getPendingUris: jest.fn().mockResolvedValue([]),
    },
    imageResizer: createFakeImageResizer(fileStore),
    documentPicker: { pickDocument: jest.fn().mockResolvedValue({ outcome: 'cancelled' }) },
    shareSheet: { shareFile: jest.fn().mockResolvedValue(undefined) },
    archiver: createFflateArchiver(fileStore),
    pdfPrinter: createHtmlPrinter(fileStore),
    secretStore: createMemorySecretStore(),
    flagStore: createMemoryFlagStore(),
    connectivity: { isOffline: jest.fn().mockResolvedValue(false) },
    clock: { getNow: jest.fn(() => new Date(NOW)) },
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    playHaptic: jest.fn(),
    generateId: () => randomUUID(),
    createReceiptReader: jest.fn(() => createFakeReader('gbp', 0)),
  };

  await migrateDatabase(services.database);
  await writeSeed(services, seed);
  for (const { fileName } of listReceiptsWithFiles(seed)) {
    await fileStore.writeFile(getReceiptUri(fileStore, fileName), buildJpegBytes(fileName));
  }

  return services;
}

/** JPEG start and end markers around `content`. Not a decodable image. */
export function buildJpegBytes(content: string) {
  return Uint8Array.of(0xff, 0xd8, 0xff, ...new TextEncoder().encode(content), 0xff, 0xd9);
}
