/** At four UTF-8 bytes each, this many code points and an extension fit a 255-byte file name. */
const MAX_BASE_NAME_LENGTH = 60;

/**
 * Joins the words of `title` with hyphens. Only letters and digits are kept, because file systems,
 * mail clients and Android's URI parser each reject different punctuation.
 */
export function buildFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  const baseName = Array.from(words.join('-')).slice(0, MAX_BASE_NAME_LENGTH).join('');

  return `${baseName.replace(/-$/, '')}.${extension}`;
}
