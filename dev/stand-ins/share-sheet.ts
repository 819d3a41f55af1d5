import type { FileStore, ShareSheet } from '@/lib/services/file-types';

import { createObjectUrl } from './browser-file-store';

/** Downloads the file. The printer stand-in writes HTML, so a PDF downloads as a page to print. */
export function createDownloadShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      const isPdf = mimeType === 'application/pdf';

      const link = document.createElement('a');
      link.href = createObjectUrl(await fileStore.readBytes(uri), isPdf ? 'text/html' : mimeType);
      link.download = isPdf ? `${fileName}.html` : fileName;
      link.click();
    },
  };
}
