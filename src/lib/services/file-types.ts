/** Writes, copies and moves create missing parent directories and replace an existing target. */
export type FileStore = {
  /** A URI under the permanent directory. It changes when iOS updates the app, so never store it. */
  getDocumentUri: (...pathSegments: string[]) => string;
  /** A URI under the directory that the system may clear. */
  getCacheUri: (...pathSegments: string[]) => string;
  getFreeBytes: () => Promise<number>;
  /** Returns null when the file is missing. */
  getFileSize: (uri: string) => Promise<number | null>;
  /** Returns a URI that an image view or the resizer can load, or null when the file is missing. */
  resolveImageUri: (uri: string) => Promise<string | null>;
  /** For a directory without subdirectories. Returns an empty list when it is missing. */
  listFileNames: (directoryUri: string) => Promise<string[]>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  writeFile: (uri: string, content: string | Uint8Array) => Promise<void>;
  copyFile: (sourceUri: string, targetUri: string) => Promise<void>;
  moveFile: (sourceUri: string, targetUri: string) => Promise<void>;
  /** Succeeds when the file is already missing. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes recursively, and succeeds when the directory is already missing. */
  deleteDirectory: (uri: string) => Promise<void>;
};

export type ImageSize = { width: number; height: number };

export type ImagePickResult =
  { outcome: 'picked'; uris: string[] } | { outcome: 'cancelled' } | { outcome: 'denied' };

export type ImagePicker = {
  takePhoto: () => Promise<ImagePickResult>;
  pickFromLibrary: (selectionLimit: number) => Promise<ImagePickResult>;
  /** Android: the images picked while the system had ended the app. */
  getPendingUris: () => Promise<string[]>;
};

export type ResizedImage = ImageSize & {
  uri: string;
  /** A transparent background became black, which hides dark text. */
  isBackgroundLost: boolean;
};

export type ImageResizer = {
  /** Writes an upright JPEG without EXIF data to the cache, at the width that the callback returns. */
  resizeImage: (
    sourceUri: string,
    getTargetWidth: (uprightSize: ImageSize) => number,
  ) => Promise<ResizedImage>;
};

type DocumentPickResult = { outcome: 'picked'; uri: string } | { outcome: 'cancelled' };

export type DocumentPicker = {
  /** `uri` is a temporary copy, which the caller deletes. */
  pickDocument: () => Promise<DocumentPickResult>;
};

export type ShareSheet = {
  /** Resolves when the sheet closes. The system does not report whether the user cancelled. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
};

export type ArchiveEntry = {
  path: string;
  packedBytes: number;
  unpackedBytes: number;
  isDirectory: boolean;
};

export type Archiver = {
  /** `archiveUri` is replaced if it exists. Entry paths are relative to `directoryUri`. */
  zipDirectory: (directoryUri: string, archiveUri: string) => Promise<void>;
  listEntries: (archiveUri: string) => Promise<ArchiveEntry[]>;
  extractArchive: (archiveUri: string, directoryUri: string) => Promise<void>;
};

export type PdfPrinter = {
  /** Prints A4 pages to `targetUri`. */
  printPdf: (html: string, targetUri: string) => Promise<void>;
};
