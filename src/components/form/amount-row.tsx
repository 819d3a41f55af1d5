import type { ReactElement } from 'react';

import { formatPence, parsePence } from '@/lib/money';

import type { FormField } from './field';
import { TextRow } from './text-row';
import type { TextInputProps } from '../ui/text-input';

type AmountRowProps = TextInputProps & { field: FormField<string>; label: string };

/** A text row for pounds. Give it an initial value from formatPence. */
export function AmountRow({ field, ...rowProps }: AmountRowProps): ReactElement {
  function normalizeText(): void {
    const amountPence = parsePence(field.state.value);
    if (amountPence !== null && formatPence(amountPence) !== field.state.value) {
      field.handleChange(formatPence(amountPence));
    }
  }

  return (
    <TextRow
      field={field}
      inputMode="decimal"
      selectTextOnFocus
      onBlur={normalizeText}
      {...rowProps}
    />
  );
}
