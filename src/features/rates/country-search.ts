import Fuse from 'fuse.js';

import { COUNTRIES, type Country } from './countries';

const MAX_RESULT_COUNT = 20;

const searchIndex = new Fuse(COUNTRIES, {
  keys: [{ name: 'name', weight: 3 }, { name: 'aliases', weight: 2 }, 'code', 'capital'],
  ignoreDiacritics: true,
  // Allows two edits in five letters, which is what swapping two letters costs.
  threshold: 0.4,
});

/** Returns the best match first. */
export function searchCountries(searchText: string): Country[] {
  return searchIndex
    .search(searchText.trim(), { limit: MAX_RESULT_COUNT })
    .map((result) => result.item);
}
