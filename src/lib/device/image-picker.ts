import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '../services/file-types';

function toPickResult(result: ImagePickerResult): ImagePickResult {
  if (result.canceled) {
    return { outcome: 'cancelled' };
  }

  return { outcome: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

export const deviceImagePicker: ImagePicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { outcome: 'denied' };
    }

    return toPickResult(await launchCameraAsync({ mediaTypes: 'images' }));
  },

  async pickFromLibrary(selectionLimit) {
    try {
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      });
      return toPickResult(result);
    } catch {
      // The system picker needs no permission request. It rejects when the device restricts it.
      return { outcome: 'denied' };
    }
  },

  async getPendingUris() {
    const result = await getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;

    return assets?.map((asset) => asset.uri) ?? [];
  },
};
