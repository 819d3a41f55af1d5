import { createMemoryFileStore } from '@test/fakes';

import { clearTemporaryFiles } from './temporary-files';

it('deletes a PDF that a failed print job left behind', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.writeFile('file:///app/cache/Print/pack.pdf', 'contents');

  await clearTemporaryFiles(fileStore);

  expect(fileStore.files.size).toBe(0);
});

it('keeps the image picker’s directory, which can hold a pending photo', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.writeFile('file:///app/cache/ImagePicker/photo.jpg', 'contents');

  await clearTemporaryFiles(fileStore);

  expect(fileStore.files.size).toBe(1);
});
