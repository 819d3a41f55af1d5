import type { ArchiveEntry } from '@/lib/services/file-types';
import { sumBy } from '@/lib/sum-by';
import { UserError } from '@/lib/user-error';

import {
  createDamagedBackupError,
  createEntrySizeError,
  createUnrecognisedFileError,
} from './backup-errors';
import type { BackupSize } from './backup-limits';
import { MANIFEST_FILE_NAME } from './manifest';

/** An absolute path, a ".." segment, a backslash or a NUL character. */
const UNSAFE_PATH_PATTERN = /^\/|(^|\/)\.\.(\/|$)|[\\\0]/;

/** The entries that macOS and iOS add when they compress a directory. */
const METADATA_PATH_PATTERN = /(^|\/)(__MACOSX\/|\.DS_Store$)/;

/** Deflate enlarges incompressible data by at most 14% (zlib's deflateBound), plus headers. */
const MAX_PACKED_SIZE_RATIO = 1.14;
const MAX_PACKED_HEADER_BYTES = 1024;

export type ArchiveLayout = {
  /** Empty, or the enclosing directory of a backup that was extracted and compressed again. */
  rootSegments: string[];
  size: BackupSize;
};

function checkEntryPaths(entries: ArchiveEntry[]): void {
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));

  if (unsafeEntry) {
    throw createDamagedBackupError(`Unsafe archive entry: path=${unsafeEntry.path}`, {
      userDetail: 'it holds a file with an unsafe name',
    });
  }
}

/** The limits rely on the listed sizes, and neither platform's extractor stops at them. */
function checkEntrySizes(entries: ArchiveEntry[]): void {
  for (const { path, packedBytes, unpackedBytes } of entries) {
    if (packedBytes > unpackedBytes * MAX_PACKED_SIZE_RATIO + MAX_PACKED_HEADER_BYTES) {
      throw createEntrySizeError(
        `unpackedBytes=${unpackedBytes} is too small for packedBytes=${packedBytes}: path=${path}`,
      );
    }
  }
}

function isManifestEntry({ path }: ArchiveEntry): boolean {
  const segments = path.split('/');

  return segments.length <= 2 && segments.at(-1) === MANIFEST_FILE_NAME;
}

function findManifestEntry(files: ArchiveEntry[]): ArchiveEntry {
  const [manifestEntry, otherEntry] = files.filter(isManifestEntry);

  if (!manifestEntry) {
    throw createUnrecognisedFileError(`Archive has no entry named ${MANIFEST_FILE_NAME}`);
  }
  if (otherEntry) {
    throw new UserError(`Archive has a second manifest: path=${otherEntry.path}`, {
      userMessage: 'This file holds more than one backup. Choose a file with only one.',
    });
  }

  return manifestEntry;
}

/** Locates the backup in an archive's listing. Throws a UserError for an unsafe or foreign one. */
export function getArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  checkEntryPaths(entries);
  checkEntrySizes(entries);

  const files = entries.filter(
    ({ path, isDirectory }) => !isDirectory && !METADATA_PATH_PATTERN.test(path),
  );
  const manifestEntry = findManifestEntry(files);

  return {
    rootSegments: manifestEntry.path.split('/').slice(0, -1),
    size: {
      fileCount: files.length,
      // Android extracts the metadata entries too.
      unpackedBytes: sumBy(entries, (entry) => entry.unpackedBytes),
      manifestBytes: manifestEntry.unpackedBytes,
    },
  };
}
