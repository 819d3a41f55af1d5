import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../services/file-types';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers misreport the JSON and ZIP types, so callers validate the content instead.
    const result = await getDocumentAsync({
      type: '*/*',
      // iOS has already copied the file into the app. After a second copy, nothing deletes the first.
      copyToCacheDirectory: Platform.OS !== 'ios',
      base64: false,
    });
    const asset = result.assets?.[0];

    return asset ? { outcome: 'picked', uri: asset.uri } : { outcome: 'cancelled' };
  },
};
