import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

export function readManifest(archive: Uint8Array) {
  return JSON.parse(strFromU8(unzipSync(archive)['backup.json']));
}

export function readArchiveText(archive: Uint8Array) {
  return Buffer.concat(Object.values(unzipSync(archive))).toString();
}

/** Returns a copy of `archive` after `edit` has changed its path-to-bytes record. */
export function editEntries(archive: Uint8Array, edit: (files) => unknown) {
  const files = unzipSync(archive);
  edit(files);

  return zipSync(files, { level: 0 });
}

export function editManifest(archive: Uint8Array, edit: (manifest) => unknown) {
  const manifest = readManifest(archive);
  edit(manifest);

  return editEntries(archive, (files) => {
    files['backup.json'] = strToU8(JSON.stringify(manifest));
  });
}
