import { strFromU8, type Unzipped, ZipPassThrough } from 'fflate';

const END_RECORD_SIGNATURE = 0x06054b50;
const HEADER_SIGNATURE = 0x02014b50;

/** Byte offsets in the ZIP format's end of central directory record and central file header. */
const END_RECORD = { directoryOffset: 16, comment: 22 };
const HEADER = { crc: 16, nameLength: 28, extraLength: 30, commentLength: 32, name: 46 };

function calculateCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);

  return stream.crc;
}

function findCentralDirectory(view: DataView): number {
  let offset = view.byteLength - END_RECORD.comment;
  while (view.getUint32(offset, true) !== END_RECORD_SIGNATURE) {
    offset -= 1;
  }

  return view.getUint32(offset + END_RECORD.directoryOffset, true);
}

/** The device archiver rejects an entry whose CRC is wrong, but fflate does not read CRCs. */
export function verifyChecksums(archive: Uint8Array, files: Unzipped): void {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let offset = findCentralDirectory(view);

  while (view.getUint32(offset, true) === HEADER_SIGNATURE) {
    const nameEnd = offset + HEADER.name + view.getUint16(offset + HEADER.nameLength, true);
    const path = strFromU8(archive.subarray(offset + HEADER.name, nameEnd));
    const bytes = files[path];
    if (bytes && calculateCrc(bytes) !== view.getInt32(offset + HEADER.crc, true)) {
      throw new Error(`CRC mismatch: path=${path}`);
    }

    const extraLength = view.getUint16(offset + HEADER.extraLength, true);
    const commentLength = view.getUint16(offset + HEADER.commentLength, true);
    offset = nameEnd + extraLength + commentLength;
  }
}
