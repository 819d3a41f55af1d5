/** The characters in one group match each other, so "tromso" finds "Tromsø". */
const EQUIVALENT_CHARACTERS = [
  'aàáâãäåāą',
  'cçćč',
  'eèéêëēėęě',
  'iìíîïī',
  'lł',
  'nñń',
  'oòóôõöø',
  'sśşšș',
  'uùúûüū',
  'zźżž',
  "'‘’",
  '"“”',
];

const GLOB_METACHARACTERS = '*?[';

function buildCharacterPattern(character: string): string {
  const group = EQUIVALENT_CHARACTERS.find((candidate) => candidate.includes(character));
  if (group !== undefined) {
    return `[${group}${group.toUpperCase()}]`;
  }

  const upperCase = character.toUpperCase();
  if (upperCase !== character && upperCase.length === 1) {
    return `[${character}${upperCase}]`;
  }

  return GLOB_METACHARACTERS.includes(character) ? `[${character}]` : character;
}

/**
 * Returns one SQLite GLOB pattern per word of `searchText`, which matches that word literally and
 * in any case. LIKE is not used because it ignores case only for ASCII letters.
 */
export function buildSearchPatterns(searchText: string): string[] {
  const words = searchText.toLowerCase().match(/\S+/g) ?? [];

  return words.map((word) => `*${Array.from(word, buildCharacterPattern).join('')}*`);
}
