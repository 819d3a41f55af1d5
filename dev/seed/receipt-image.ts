import { toByteArray } from 'base64-js';

import type { ClaimRecord } from '@/lib/database/schema/claims';
import { formatDateWithYear } from '@/lib/date-format';
import { formatPence } from '@/lib/money';
import type { ImageSize } from '@/lib/services/file-types';

const LAYOUT_SIZE = { width: 600, height: 800 };
const LINE_LENGTH = 26;

function alignColumns(left: string, right: string): string {
  const leftLength = LINE_LENGTH - right.length;
  return left.slice(0, leftLength - 1).padEnd(leftLength) + right;
}

function buildLines(claim: ClaimRecord): string[] {
  const amount = formatPence(claim.amountPence);
  const separator = '-'.repeat(LINE_LENGTH);

  return [
    'SAMPLE RECEIPT',
    formatDateWithYear(claim.date),
    separator,
    alignColumns(claim.description || 'Item', amount),
    separator,
    alignColumns('TOTAL', amount),
    alignColumns('Card', amount),
    '',
    'Thank you',
  ];
}

/** Draws a legible till receipt for the claim and returns it as JPEG bytes. */
export function drawReceiptImage(claim: ClaimRecord, { width, height }: ImageSize): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error(`No 2D context for a canvas with width=${width}, height=${height}`);
  }

  context.scale(width / LAYOUT_SIZE.width, height / LAYOUT_SIZE.height);
  context.fillStyle = '#6b5a4b';
  context.fillRect(0, 0, LAYOUT_SIZE.width, LAYOUT_SIZE.height);

  context.translate(LAYOUT_SIZE.width / 2, 50);
  context.rotate(0.03);
  context.fillStyle = '#fbfaf6';
  context.fillRect(-205, 0, 430, 700);

  context.fillStyle = '#26241f';
  context.font = '24px monospace';
  context.textAlign = 'center';
  buildLines(claim).forEach((line, index) => context.fillText(line, 10, 120 + index * 56));

  const dataUrl = canvas.toDataURL('image/jpeg', 0.7);
  return toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
}
