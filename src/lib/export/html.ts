/** Markup in which all text is already escaped. */
export type Html = { readonly markup: string };

/** `null`, `undefined` and `false` render nothing. */
export type HtmlContent = Html | HtmlContent[] | string | number | null | undefined | false;

function toMarkup(content: HtmlContent): string {
  if (content === undefined || content === null || content === false) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(toMarkup).join('');
  }
  if (typeof content === 'object') {
    return content.markup;
  }

  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
