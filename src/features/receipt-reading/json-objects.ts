function listOutermostBraceSpans(text: string): string[] {
  const spans: string[] = [];
  const openIndexes: number[] = [];

  for (const { 0: brace, index } of text.matchAll(/[{}]/g)) {
    if (brace === '{') {
      openIndexes.push(index);
      continue;
    }

    const startIndex = openIndexes.pop();
    if (startIndex !== undefined && openIndexes.length === 0) {
      spans.push(text.slice(startIndex, index + 1));
    }
  }

  return spans;
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Returns the outermost JSON objects in `text`, ignoring the prose or code fences around them. */
export function extractJsonObjects(text: string): object[] {
  return listOutermostBraceSpans(text)
    .map(parseJsonOrNull)
    .filter((value) => typeof value === 'object' && value !== null);
}
