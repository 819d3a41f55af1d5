import { FAKE_READER_MODES, type FakeReaderMode } from './stand-ins/fake-reader';

export type PreviewOptions = {
  hasSample: boolean;
  /** The address of a JSON Seed. Browser tests use it to set the initial state. */
  seedUrl: string | null;
  readerMode: FakeReaderMode | undefined;
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  /** SQL statements that contain this text reject. */
  failingSql: string | null;
  /** SQL statements that contain this text never finish. */
  stalledSql: string | null;
};

export function readPreviewOptions(): PreviewOptions {
  const query = new URLSearchParams(location.search);

  return {
    hasSample: query.has('sample'),
    seedUrl: query.get('seed'),
    readerMode: FAKE_READER_MODES.find((mode) => mode === query.get('reader')),
    isCameraDenied: query.get('camera') === 'denied',
    isLibraryDenied: query.get('library') === 'denied',
    failingSql: query.get('fail'),
    stalledSql: query.get('stall'),
  };
}
