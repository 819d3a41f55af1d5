import { INDEPENDENCE_NOTICE } from '@/config/notices';
import { PAGE_MARGIN_POINTS } from '@/config/page';

import type { Html } from './html';

/** The light theme of global.css, which the printer's WebView cannot load. */
const COLORS = {
  text: '#121a17',
  muted: '#56635d',
  divider: '#e3e8e5',
  tile: '#f1f4f2',
  accent: '#0b6e55',
  warning: '#8a5200',
};

const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

const MARGIN_BOX_STYLE = `font: 9px ${FONT_FAMILY}; color: ${COLORS.muted};`;

/**
 * Only Chromium 131 and later print the `@page` margin boxes, so each document also has a footer
 * element with the notice.
 */
export const PRINT_STYLES: Html = {
  markup: `<style>
    @page {
      size: A4;
      margin: ${PAGE_MARGIN_POINTS}pt;
      @bottom-left { content: "${INDEPENDENCE_NOTICE}"; ${MARGIN_BOX_STYLE} }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); ${MARGIN_BOX_STYLE} }
    }

    * { box-sizing: border-box; margin: 0; padding: 0; }
    body {
      font: 11px/1.4 ${FONT_FAMILY};
      font-variant-numeric: tabular-nums;
      color: ${COLORS.text};
      overflow-wrap: break-word;
      -webkit-print-color-adjust: exact;
      -webkit-text-size-adjust: none;
    }

    header { padding-bottom: 14px; border-bottom: 2px solid ${COLORS.accent}; font-size: 13px; }
    footer { margin-top: 20px; font-size: 10px; break-inside: avoid; }
    h1 { font-size: 26px; line-height: 1.25; letter-spacing: -0.4px; }
    /* WebKit ignores break-after, so padding reserves space for the rows below a heading. */
    h2 { margin: 22px 0 -70px; padding-bottom: 76px; font-size: 14px; break-inside: avoid; break-after: avoid; }
    .category { font-weight: 700; color: ${COLORS.accent}; }
    .muted { color: ${COLORS.muted}; }
    .warning { font-weight: 700; color: ${COLORS.warning}; }
    .note { margin-top: 6px; color: ${COLORS.muted}; }
    .avoid-page-break { break-inside: avoid; }
    .page { break-before: page; }
    .page > h2:first-child { margin-top: 0; }

    .tiles { display: flex; margin-top: 16px; }
    .tiles div { display: grid; align-content: space-between; flex: auto; padding: 10px 12px; border-radius: 8px; background: ${COLORS.tile}; }
    .tiles div + div { margin-left: 8px; }
    .tiles dt { color: ${COLORS.muted}; }
    .tiles dd { font-size: 17px; font-weight: 700; }

    .lines div { display: flex; padding: 5px 0; border-bottom: 1px solid ${COLORS.divider}; break-inside: avoid; }
    .lines dt { flex: none; margin-right: 24px; }
    .lines dd { flex: 1; font-weight: 600; text-align: right; }

    .image-columns { display: flex; justify-content: space-around; margin-top: 10px; break-inside: avoid; }
    .image-columns img { object-fit: cover; outline: 1px solid ${COLORS.divider}; }

    table { width: 100%; border-spacing: 0; table-layout: fixed; }
    /* WebKit ignores break-inside on a table row, but does not split an inline box. */
    tr { display: inline-flex; width: 100%; vertical-align: top; }
    th, td { min-width: 0; padding: 4px 8px 4px 0; }
    th:last-child, td:last-child { padding-right: 0; }
    th { border-bottom: 1px solid ${COLORS.text}; font-size: 10px; color: ${COLORS.muted}; }
    td { border-bottom: 1px solid ${COLORS.divider}; }
    .totals { font-weight: 700; break-before: avoid; }
    .totals td { border-bottom: 0; }
  </style>`,
};
