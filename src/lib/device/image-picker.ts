import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {
  handleCameraError,
  handleLibraryError,
  listPendingUris,
  toPickResult,
} from './image-pick-result';
import type { ImagePicker } from '../services/file-types';

export const deviceImagePicker: ImagePicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { outcome: 'denied' };
    }

    return launchCameraAsync({ mediaTypes: 'images' }).then(toPickResult, handleCameraError);
  },

  pickFromLibrary(selectionLimit) {
    return launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    }).then(toPickResult, handleLibraryError);
  },

  getPendingUris: () => getPendingResultAsync().then(listPendingUris),
};
