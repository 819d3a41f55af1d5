import { randomUUID } from 'node:crypto';

import { buildJpegBytes } from './services';

/** Writes the originals that a picker leaves in the cache. */
export async function writePickedImages({ fileStore }, imageCount = 1) {
  const uris = Array.from({ length: imageCount }, () =>
    fileStore.getCacheUri('ImagePicker', `${randomUUID()}.jpg`),
  );
  await Promise.all(uris.map((uri) => fileStore.writeFile(uri, buildJpegBytes(uri))));

  return uris;
}

/** Makes the photo library return `imageCount` images once. */
export async function stubPickedImages(services, imageCount = 1) {
  const uris = await writePickedImages(services, imageCount);
  services.imagePicker.pickFromLibrary.mockResolvedValueOnce({ outcome: 'picked', uris });
}

/** Makes the document picker return a file with `contents` once, and returns the picked URI. */
export async function stubPickedFile(
  { fileStore, documentPicker },
  contents: Uint8Array | string,
  name = 'picked.zip',
) {
  const uri = fileStore.getCacheUri('DocumentPicker', name);
  await fileStore.writeFile(uri, contents);
  documentPicker.pickDocument.mockResolvedValueOnce({ outcome: 'picked', uri, name });

  return uri;
}
