import { buildJpegBytes, createTestServices } from '@test/services';

import { importReceipts } from './import-receipts';

async function importTransparentImage() {
  const services = await createTestServices();
  const pickedUri = 'file:///app/cache/ImagePicker/picked.png';
  const uri = 'file:///app/cache/ImageManipulator/resized.jpg';
  await services.fileStore.writeFile(pickedUri, 'transparent');
  await services.fileStore.writeFile(uri, buildJpegBytes('black'));
  services.imageResizer.resizeImage.mockResolvedValue({ uri, isBackgroundLost: true });

  const failure = await importReceipts(services, {
    claimId: 'claim',
    pickedUris: [pickedUri],
    capacity: 10,
    onImported: jest.fn(),
  });

  return { services, failure };
}

it('asks for a screenshot when a transparent background turns black', async () => {
  const { failure } = await importTransparentImage();

  expect(failure).toEqual({
    title: '1 receipt not added',
    message:
      'The image has a see-through background, which would turn black. Add a screenshot of the receipt instead.',
  });
});

it('keeps no file of an image whose background turned black', async () => {
  const { services } = await importTransparentImage();

  expect(services.fileStore.files.size).toBe(0);
});
