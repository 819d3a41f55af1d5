import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../services/file-types';

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android providers misreport the JSON and ZIP types, so callers validate the content instead.
    const result = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
      base64: false,
    });
    const asset = result.assets?.[0];

    return asset
      ? { outcome: 'picked', uri: asset.uri, name: asset.name }
      : { outcome: 'cancelled' };
  },
};
