import type { ReactElement } from 'react';

import { formatPence, parsePence } from '@/lib/money';

import { TextRow, type TextRowProps } from './text-row';

/** A text row for pounds. Give it an initial value from formatPence. */
export function AmountRow({ field, ...rowProps }: TextRowProps): ReactElement {
  function normalizeText(): void {
    const amountPence = parsePence(field.state.value);
    if (amountPence !== null && formatPence(amountPence) !== field.state.value) {
      field.handleChange(formatPence(amountPence));
    }
  }

  return <TextRow field={field} inputMode="decimal" onBlur={normalizeText} {...rowProps} />;
}
