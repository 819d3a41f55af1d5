import { BEST_SPEED, listContents, unzip, zip } from 'react-native-zip-archive';

import { prepareTargetFile } from './file-store';
import type { Archiver } from '../services/file-types';

/** The library takes paths, so each URI's percent-encoding is decoded first. */
export const deviceArchiver: Archiver = {
  async zipDirectory(directoryUri, archiveUri) {
    // On Android the library appends to an existing archive.
    prepareTargetFile(archiveUri);
    await zip(decodeURIComponent(directoryUri), decodeURIComponent(archiveUri), BEST_SPEED);
  },

  async listEntries(archiveUri) {
    const entries = await listContents(decodeURIComponent(archiveUri));

    return entries.map(({ path, compressedSize, size, isDirectory }) => ({
      path,
      packedBytes: compressedSize,
      unpackedBytes: size,
      isDirectory,
    }));
  },

  async extractArchive(archiveUri, directoryUri) {
    await unzip(decodeURIComponent(archiveUri), decodeURIComponent(directoryUri));
  },
};
