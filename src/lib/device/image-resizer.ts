import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ImageResizer } from '../services/file-types';

const JPEG_QUALITY = 0.7;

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

      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } finally {
      resized?.release();
      upright?.release();
      context.release();
    }
  },
};
