import type { FileStore, ImageSize, ResizedImage } from './services/file-types';
import type { Services } from './services/types';
import { UserError } from './user-error';

const MAX_LONG_EDGE_PX = 2000;

/** Takes precedence over MAX_LONG_EDGE_PX, so that a long e-receipt stays legible. */
const MIN_SHORT_EDGE_PX = 720;

const MIN_FREE_BYTES = 20 * 1024 ** 2;

const FULL_DISK_MESSAGE = 'Your phone is out of space. Free some, then try again.';
const UNREADABLE_MESSAGE = 'The image couldn’t be opened. Try another one, or take a new photo.';
const TRANSPARENCY_MESSAGE =
  'The image has a see-through background, which would turn black. Add a screenshot of the receipt instead.';

function getTargetWidth({ width, height }: ImageSize): number {
  const widthAtMaxLongEdge = Math.floor((width * MAX_LONG_EDGE_PX) / Math.max(width, height));
  const widthAtMinShortEdge = Math.ceil((width * MIN_SHORT_EDGE_PX) / Math.min(width, height));

  return Math.min(width, Math.max(widthAtMaxLongEdge, widthAtMinShortEdge));
}

/** The native modules have no error code for a full disk, so the free space identifies it. */
export async function createImageError(fileStore: FileStore, cause: unknown): Promise<UserError> {
  const freeBytes = await fileStore.getFreeBytes();

  return new UserError(`Image processing failed: freeBytes=${freeBytes}`, {
    userMessage: freeBytes < MIN_FREE_BYTES ? FULL_DISK_MESSAGE : UNREADABLE_MESSAGE,
    cause,
  });
}

async function resizePickedImage(
  { fileStore, imageResizer }: Services,
  pickedUri: string,
): Promise<ResizedImage> {
  try {
    // On a full disk, Android's encoder writes a truncated file and reports success.
    const freeBytes = await fileStore.getFreeBytes();
    if (freeBytes < MIN_FREE_BYTES) {
      throw new Error(`freeBytes=${freeBytes} is below minimum=${MIN_FREE_BYTES}`);
    }

    return await imageResizer.resizeImage(pickedUri, getTargetWidth);
  } catch (error) {
    throw await createImageError(fileStore, error);
  } finally {
    // A failed deletion must not discard the result. Start-up clears the picker's cache directory.
    await Promise.allSettled([fileStore.deleteFile(pickedUri)]);
  }
}

/**
 * Writes an upright, resized JPEG without EXIF data to the cache, or rejects with a UserError. In
 * both cases it deletes `pickedUri`, which can hold a GPS position.
 */
export async function prepareReceiptImage(
  services: Services,
  pickedUri: string,
): Promise<ResizedImage> {
  const image = await resizePickedImage(services, pickedUri);

  if (image.isBackgroundLost) {
    await services.fileStore.deleteFile(image.uri);
    throw new UserError(`Image has a transparent background: pickedUri=${pickedUri}`, {
      userMessage: TRANSPARENCY_MESSAGE,
    });
  }

  return image;
}
