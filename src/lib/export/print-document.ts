import { INDEPENDENCE_NOTICE } from '@/config/notices';

import { type Html, html, type HtmlContent } from './html';
import { PRINT_STYLES } from './print-styles';
import type { CalendarDate } from '../calendar-date';
import { formatDateWithYear } from '../date-format';

export type LabelledValue = { label: string; value: string };

export type ValueSection = { title: string; values: LabelledValue[] };

type PrintDocument = {
  /** The kind of document, printed above the title. */
  category: string;
  title: string;
  subtitle: string;
  preparedDate: CalendarDate;
  body: HtmlContent;
  /** Pages that follow the body and its footer. */
  appendix?: HtmlContent;
};

/** Both dates carry their year, because a document is read in later years. */
export function formatDocumentPeriod({
  startDate,
  endDate,
}: {
  startDate: CalendarDate;
  endDate: CalendarDate;
}): string {
  const startText = formatDateWithYear(startDate);

  return startDate === endDate ? startText : `${startText} to ${formatDateWithYear(endDate)}`;
}

export function formatDocumentFooter(preparedDate: CalendarDate): string {
  return `Prepared on ${formatDateWithYear(preparedDate)} from the claimant’s own records. ${INDEPENDENCE_NOTICE}`;
}

/** `tiles` prints large figures side by side. `lines` prints one label and value on each line. */
export function renderValues(layout: 'tiles' | 'lines', values: readonly LabelledValue[]): Html {
  const items = values.map(
    ({ label, value }) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );

  return html`<dl class="${layout}">${items}</dl>`;
}

export function renderValueSection({ title, values }: ValueSection): Html {
  return html`<section class="avoid-page-break">
    <h2>${title}</h2>
    ${renderValues('lines', values)}
  </section>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderWarning(text: string): Html {
  return html`<span class="warning">${text}</span>`;
}

/** Prints `detail` in muted text below `text`. */
export function renderWithDetail(text: HtmlContent, detail: HtmlContent): Html {
  return html`${text}
    <div class="muted">${detail}</div>`;
}

export function renderDocument({
  category,
  title,
  subtitle,
  preparedDate,
  body,
  appendix,
}: PrintDocument): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${category}: ${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        <header>
          <p class="category">${category}</p>
          <h1>${title}</h1>
          <p class="muted">${subtitle}</p>
        </header>
        ${body}
        <footer class="muted">${formatDocumentFooter(preparedDate)}</footer>
        ${appendix}
      </body>
    </html>`.markup;
}
