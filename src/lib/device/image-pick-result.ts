import type {
  ImagePickerAsset,
  ImagePickerErrorResult,
  ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePickResult } from '../services/file-types';

/** Android 7 to 9 asks for storage access as the camera launches, and rejects with this code. */
const PERMISSION_ERROR_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** The picker opened but could not copy an image: a full disk, or a cloud photo while offline. */
const FILE_ERROR_CODE_PREFIX = 'ERR_FAILED_';

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** For an unknown media type Android returns the user's own file, which the caller would delete. */
function getCachedUri({ type, uri }: ImagePickerAsset): string {
  if (type !== 'image') {
    throw new Error(`Picked asset is not an image: type=${type}`);
  }

  return uri;
}

export function toPickResult(result: ImagePickerResult): ImagePickResult {
  if (result.canceled) {
    return { outcome: 'cancelled' };
  }

  return { outcome: 'picked', uris: result.assets.map(getCachedUri) };
}

export function handleCameraError(error: unknown): ImagePickResult {
  if (getErrorCode(error) !== PERMISSION_ERROR_CODE) {
    throw error;
  }

  return { outcome: 'denied' };
}

/** The system picker needs no permission request. Its launch rejects when the device restricts it. */
export function handleLibraryError(error: unknown): ImagePickResult {
  if (getErrorCode(error).startsWith(FILE_ERROR_CODE_PREFIX)) {
    throw error;
  }

  return { outcome: 'denied' };
}

export function listPendingUris(
  result: ImagePickerResult | ImagePickerErrorResult | null,
): string[] {
  const assets = result !== null && 'assets' in result ? result.assets : null;

  return assets?.map(getCachedUri) ?? [];
}
