import { Paths } from 'expo-file-system';

/** Paths.join leaves these unescaped, and on Android java.net.URI throws for each of them. */
const UNESCAPED_CHARACTER_PATTERN = /[[\]|]/g;

export function joinUri(directoryUri: string, pathSegments: string[]): string {
  return Paths.join(directoryUri, ...pathSegments).replace(
    UNESCAPED_CHARACTER_PATTERN,
    encodeURIComponent,
  );
}

/** File.parentDirectory would undo the escapes that joinUri adds. */
export function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}
