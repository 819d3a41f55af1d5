import type { ReaderStatus } from './reader-setup';

export const READER_STATUS_TEXT: Record<ReaderStatus, string> = {
  off: 'Off. Nothing leaves your phone.',
  incomplete: 'On, but not set up yet.',
  ready: 'On. Only the photo is sent.',
};
