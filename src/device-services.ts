import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { NativeDatePicker } from '@/components/pickers/native-date-picker';
import { NativeOptionPicker } from '@/components/pickers/native-option-picker';
import { createHttpReceiptReader } from '@/features/receipt-reading/http-reader';
import { createDatabase } from '@/lib/database/database';
import { deviceArchiver } from '@/lib/device/archiver';
import { deviceConnectivity } from '@/lib/device/connectivity';
import { deviceDocumentPicker } from '@/lib/device/document-picker';
import { deviceFileStore } from '@/lib/device/file-store';
import { deviceFlagStore } from '@/lib/device/flag-store';
import { playDeviceHaptic } from '@/lib/device/haptics';
import { deviceImagePicker } from '@/lib/device/image-picker';
import { deviceImageResizer } from '@/lib/device/image-resizer';
import { devicePdfPrinter } from '@/lib/device/pdf-printer';
import { deviceSecretStore } from '@/lib/device/secret-store';
import { executeDeviceSql } from '@/lib/device/sqlite';
import type { Services } from '@/lib/services/types';

export const deviceServices: Services = {
  database: createDatabase(executeDeviceSql),
  fileStore: deviceFileStore,
  imagePicker: deviceImagePicker,
  imageResizer: deviceImageResizer,
  documentPicker: deviceDocumentPicker,
  shareSheet: { shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }) },
  archiver: deviceArchiver,
  pdfPrinter: devicePdfPrinter,
  secretStore: deviceSecretStore,
  flagStore: deviceFlagStore,
  connectivity: deviceConnectivity,
  clock: { getNow: () => new Date() },
  openSystemSettings: () => Linking.openSettings(),
  playHaptic: playDeviceHaptic,
  generateId: randomUUID,
  // The arrow function delays the evaluation of axios until a receipt is read.
  createReceiptReader: (options) => createHttpReceiptReader(options),
  DatePicker: NativeDatePicker,
  OptionPicker: NativeOptionPicker,
};
