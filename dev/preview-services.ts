import { showToast } from '@/components/ui/toast';
import { deviceServices } from '@/device-services';
import { createDatabase, type Database } from '@/lib/database/database';
import { executeDeviceSql } from '@/lib/device/sqlite';
import type { ImagePicker, ImagePickResult } from '@/lib/services/file-types';
import type { Services } from '@/lib/services/types';

import type { PreviewOptions } from './preview-options';
import { createFflateArchiver } from './stand-ins/archiver';
import { createBrowserFileStore } from './stand-ins/browser-file-store';
import { CalendarSheet } from './stand-ins/calendar-sheet';
import { createFakeReader } from './stand-ins/fake-reader';
import { OptionSheet } from './stand-ins/option-sheet';
import { createHtmlPrinter } from './stand-ins/pdf-printer';
import { browserSecretStore } from './stand-ins/secret-store';
import { createDownloadShareSheet } from './stand-ins/share-sheet';

function createPreviewDatabase({ failingSql, stalledSql }: PreviewOptions): Database {
  return createDatabase((sql, parameters) => {
    if (failingSql !== null && sql.includes(failingSql)) {
      return Promise.reject(new Error(`Injected failure: failingSql=${failingSql}`));
    }
    if (stalledSql !== null && sql.includes(stalledSql)) {
      return new Promise(() => undefined);
    }

    return executeDeviceSql(sql, parameters);
  });
}

function denyAccess(): Promise<ImagePickResult> {
  return Promise.resolve({ outcome: 'denied' });
}

function createPreviewImagePicker({
  isCameraDenied,
  isLibraryDenied,
}: PreviewOptions): ImagePicker {
  const { imagePicker } = deviceServices;

  return {
    ...imagePicker,
    takePhoto: isCameraDenied ? denyAccess : imagePicker.takePhoto,
    pickFromLibrary: isLibraryDenied ? denyAccess : imagePicker.pickFromLibrary,
  };
}

function showSystemSettingsToast(): Promise<void> {
  showToast({ message: 'On a phone, this opens Settings' });
  return Promise.resolve();
}

/** The device services, with a stand-in for each one that a browser lacks. */
export function createPreviewServices(options: PreviewOptions): Services {
  const { readerMode } = options;
  const fileStore = createBrowserFileStore();

  return {
    ...deviceServices,
    database: createPreviewDatabase(options),
    fileStore,
    imagePicker: createPreviewImagePicker(options),
    shareSheet: createDownloadShareSheet(fileStore),
    archiver: createFflateArchiver(fileStore),
    pdfPrinter: createHtmlPrinter(fileStore),
    secretStore: browserSecretStore,
    openSystemSettings: showSystemSettingsToast,
    createReceiptReader: readerMode
      ? () => createFakeReader(readerMode)
      : deviceServices.createReceiptReader,
    DatePicker: CalendarSheet,
    OptionPicker: OptionSheet,
  };
}
