import { parse } from 'papaparse';

/** Returns a document's text with a single space between elements. */
export function extractText(markup: string) {
  return markup
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
    .replace(/\s+/g, ' ')
    .trim();
}

export function parseCsv(text: string) {
  return parse<Record<string, string>>(text, { header: true }).data;
}

export async function readExportFile({ fileStore }, { uri }: { uri: string }) {
  const bytes: Uint8Array = await fileStore.readBytes(uri);

  return { name: uri.split('/').at(-1), bytes, text: new TextDecoder().decode(bytes) };
}
