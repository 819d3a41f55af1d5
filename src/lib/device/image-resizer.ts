import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { getCenterRegion, hasAlphaChannel } from './transparency';
import type { ImageResizer, ImageSize } from '../services/file-types';

const JPEG_QUALITY = 0.7;

/** Too small to be legible, because the sample's file stays in the cache until start-up. */
const SAMPLE_SIZE = { width: 16, height: 16 };

/** The manipulator exposes no pixels, so a sample is encoded in a format that reports its alpha. */
async function hasTransparentCenter(
  context: ImageManipulatorContext,
  size: ImageSize,
): Promise<boolean> {
  const sample = await context.crop(getCenterRegion(size)).resize(SAMPLE_SIZE).renderAsync();
  const { base64 = '' } = await sample
    .saveAsync({ format: SaveFormat.WEBP, compress: 0, base64: true })
    .finally(() => sample.release());

  return hasAlphaChannel(base64);
}

export const deviceImageResizer: ImageResizer = {
  async resizeImage(sourceUri, getTargetWidth) {
    const context = ImageManipulator.manipulate(sourceUri);
    let upright: ImageRef | undefined;
    let resized: ImageRef | undefined;

    try {
      // A picker reports dimensions before EXIF orientation, so the decoded image is measured.
      upright = await context.renderAsync();
      const width = getTargetWidth({ width: upright.width, height: upright.height });
      resized = await context.resize({ width }).renderAsync();

      // iOS encodes a transparent pixel as white and Android as black, with no option to choose.
      const isBackgroundLost =
        Platform.OS !== 'ios' && (await hasTransparentCenter(context, resized));
      const image = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

      return { ...image, isBackgroundLost };
    } finally {
      resized?.release();
      upright?.release();
      context.release();
    }
  },
};
