import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { ArchiveEntry, Archiver } from '@/lib/services/file-types';

import type { KeyValueFileStore } from './key-value-file-store';
import { verifyChecksums } from './zip-checksums';

/** Reads and writes real ZIP files. Unlike the device archiver, it holds a whole archive in memory. */
export function createFflateArchiver(fileStore: KeyValueFileStore): Archiver {
  return {
    async zipDirectory(directoryUri, archiveUri) {
      const files: Zippable = {};
      for (const path of await fileStore.listFilePaths(directoryUri)) {
        const bytes = await fileStore.readBytes(`${directoryUri}/${path}`);
        files[path] = [bytes, { level: path.endsWith('.jpg') ? 0 : 1 }];
      }

      await fileStore.writeFile(archiveUri, zipSync(files));
    },

    async listEntries(archiveUri) {
      const entries: ArchiveEntry[] = [];

      // fflate reports each entry to the filter, and decompresses none that the filter rejects.
      unzipSync(await fileStore.readBytes(archiveUri), {
        filter({ name, size, originalSize }) {
          entries.push({
            path: name,
            packedBytes: size,
            unpackedBytes: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });

      return entries;
    },

    async extractArchive(archiveUri, directoryUri) {
      const archive = await fileStore.readBytes(archiveUri);
      const files = unzipSync(archive);
      verifyChecksums(archive, files);

      await Promise.all(
        Object.entries(files)
          .filter(([path]) => !path.endsWith('/'))
          .map(([path, bytes]) => fileStore.writeFile(`${directoryUri}/${path}`, bytes)),
      );
    },
  };
}
