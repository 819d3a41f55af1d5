import type { ComponentType } from 'react';

import type { CalendarDate } from '../calendar-date';
import type {
  Archiver,
  DocumentPicker,
  FileStore,
  ImagePicker,
  ImageResizer,
  PdfPrinter,
  ShareSheet,
} from './file-types';
import type { Database } from '../database/database';

export type SecretStore = {
  getApiKey: () => Promise<string | null>;
  setApiKey: (apiKey: string) => Promise<void>;
  deleteApiKey: () => Promise<void>;
};

export type FlagKey =
  | 'onboardedAt'
  | 'appearance'
  | 'claimFormDraft'
  | 'backupExportedAt'
  | 'backupReminderDismissedAt';

/** Small synchronous values that belong to this device and are not part of a backup. */
export type FlagStore = {
  getFlag: (key: FlagKey) => string | null;
  setFlag: (key: FlagKey, value: string) => void;
  deleteFlag: (key: FlagKey) => void;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
};

export type HapticKind = 'success' | 'warning' | 'error' | 'selection';

/** `total` is in major units. `currency` is an ISO 4217 code, or null when it is unknown. */
export type ReceiptReading = { total: number; currency: string | null };

export type ReceiptReader = { read: (imageUri: string) => Promise<ReceiptReading> };

export type ReceiptReaderOptions = {
  endpoint: string;
  model: string;
  apiKey: string;
  fileStore: FileStore;
};

type PickerProps<Value> = {
  isOpen: boolean;
  title: string;
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export type DatePickerProps = PickerProps<CalendarDate>;

export type PickerOption<Value extends string = string> = { value: Value; label: string };

/** `value` must match an option: the native picker shows the first one for any other value. */
export type OptionPickerProps = PickerProps<string> & { options: readonly PickerOption[] };

/** Everything that touches the device. Each entry point hands in its own implementation. */
export type Services = {
  database: Database;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  archiver: Archiver;
  pdfPrinter: PdfPrinter;
  secretStore: SecretStore;
  flagStore: FlagStore;
  connectivity: { isOffline: () => Promise<boolean> };
  clock: { getNow: () => Date };
  openSystemSettings: () => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  generateId: () => string;
  createReceiptReader: (options: ReceiptReaderOptions) => ReceiptReader;
  DatePicker: ComponentType<DatePickerProps>;
  OptionPicker: ComponentType<OptionPickerProps>;
};
