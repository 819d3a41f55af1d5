import { writePickedImages } from '@test/pickers';
import { createTestServices } from '@test/services';

import { prepareReceiptImage } from './receipt-image';

async function createPickedImage() {
  const services = await createTestServices();
  const [pickedUri] = await writePickedImages(services);

  return { services, pickedUri };
}

it.each([
  [3000, 4000, 1500],
  [4000, 3000, 2000],
  [1179, 2556, 922],
  [1080, 8000, 720],
  [8000, 1080, 5334],
  [600, 9000, 600],
  [800, 1200, 800],
])('resizes a %i × %i image to a width of %i', async (width, height, expectedWidth) => {
  const { services, pickedUri } = await createPickedImage();
  services.imageResizer.resizeImage.mockImplementation(async (_uri, getTargetWidth) => ({
    width: getTargetWidth({ width, height }),
  }));

  const image = await prepareReceiptImage(services, pickedUri);

  expect(image.width).toBe(expectedWidth);
});

it('leaves only the resized file', async () => {
  const { services, pickedUri } = await createPickedImage();

  const image = await prepareReceiptImage(services, pickedUri);

  expect([...services.fileStore.files.keys()]).toEqual([image.uri]);
});

it('deletes the original when it cannot be decoded', async () => {
  const { services, pickedUri } = await createPickedImage();
  services.imageResizer.resizeImage.mockRejectedValue(new Error('Decoding failed'));

  await expect(prepareReceiptImage(services, pickedUri)).rejects.toMatchObject({
    userMessage: 'The image couldn’t be opened. Try another one, or take a new photo.',
  });
  expect(services.fileStore.files.size).toBe(0);
});

it('refuses to write an image to a full disk', async () => {
  const { services, pickedUri } = await createPickedImage();
  services.fileStore.getFreeBytes = async () => 0;

  await expect(prepareReceiptImage(services, pickedUri)).rejects.toMatchObject({
    userMessage: 'Your phone is out of space. Free some, then try again.',
  });
});
