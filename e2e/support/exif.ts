import type { ImageFile } from './receipts';

const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // APP1 marker, length, "Exif"
    '4d4d002a 00000008 0002', // big-endian TIFF header, two entries
    '0112 0003 00000001 00060000', // Orientation = 6
    '8825 0004 00000001 00000026 00000000', // offset of the GPS directory
    '0002 0001 0002 00000002 4e000000', // two entries; GPSLatitudeRef = "N"
    '0002 0005 00000003 00000044 00000000', // offset of GPSLatitude
    '00000033 00000001 0000000e 00000001 00000000 00000001', // 51° 14′ 0″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Inserts EXIF orientation 6 and a GPS position after the JPEG's start marker. */
export function addExifSegment(file: ImageFile): ImageFile {
  const buffer = Buffer.concat([file.buffer.subarray(0, 2), EXIF_SEGMENT, file.buffer.subarray(2)]);

  return { ...file, buffer };
}
