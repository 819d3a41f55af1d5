import { formatDateWithYear } from '@/lib/date-format';
import { type Html, html } from '@/lib/export/html';
import { renderNote } from '@/lib/export/print-document';
import { formatPence } from '@/lib/money';
import type { ImageSize } from '@/lib/services/file-types';

import { type AuditClaim, type AuditReceipt, getClaimTitle } from './audit-claim';
import { getImageLayout } from './image-layout';

/** The printer's WebView cannot read files, so each image is embedded. */
export type PrintImage = ImageSize & { base64: string };

function renderImage(image: PrintImage): Html {
  const { columnCount, width, height } = getImageLayout(image);
  const columns = Array.from({ length: columnCount }, (_, index) => {
    const offsetPercent = (100 * index) / Math.max(columnCount - 1, 1);

    return html`<img
      alt="Receipt"
      width="${width}"
      height="${height}"
      style="object-position: 50% ${offsetPercent}%"
      src="data:image/jpeg;base64,${image.base64}"
    />`;
  });

  return html`
    <div class="image-columns">${columns}</div>
    ${columnCount > 1 && renderNote('One long receipt, continued from left to right.')}
  `;
}

export function renderReceiptPage(
  claim: AuditClaim,
  receipt: AuditReceipt,
  image: PrintImage,
): Html {
  const heading = `Claim ${claim.number} · receipt ${receipt.number} of ${claim.receipts.length}`;
  const details = [
    formatDateWithYear(claim.date),
    getClaimTitle(claim),
    formatPence(claim.amountPence),
  ];

  return html`
    <section class="page">
      <h2>${heading}</h2>
      <p class="muted">${details.join(' · ')}</p>
      ${renderImage(image)}
    </section>
  `;
}
