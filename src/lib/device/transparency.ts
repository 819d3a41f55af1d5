import type { ImageSize } from '../services/file-types';

/** The extended file header of a WebP image (RFC 9649, section 2.7). */
const EXTENDED_HEADER = { type: 'VP8X', typeOffset: 12, flagsOffset: 20, alphaFlag: 0x10 };

/** Leaves out the edges, where transparency is only a rounded corner or a shadow. */
export function getCenterRegion({
  width,
  height,
}: ImageSize): ImageSize & { originX: number; originY: number } {
  return {
    originX: Math.floor(width / 4),
    originY: Math.floor(height / 4),
    width: Math.ceil(width / 2),
    height: Math.ceil(height / 2),
  };
}

/** For a lossy WebP image, whose encoder omits the alpha channel when every pixel is opaque. */
export function hasAlphaChannel(webpBase64: string): boolean {
  const { type, typeOffset, flagsOffset, alphaFlag } = EXTENDED_HEADER;
  const bytes = atob(webpBase64);

  return bytes.startsWith(type, typeOffset) && (bytes.charCodeAt(flagsOffset) & alphaFlag) !== 0;
}
