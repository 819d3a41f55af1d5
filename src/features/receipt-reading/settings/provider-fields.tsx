import { Fragment, type ReactElement } from 'react';

import { TextRow } from '@/components/form/text-row';
import type { SchemaForm } from '@/components/form/use-form-controller';
import { RowGroup } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';

import type { ProviderValues } from './provider-schema';

const FIELDS = [
  {
    name: 'endpoint',
    label: 'Endpoint',
    hint: 'Any “chat completions” API',
    inputProps: { placeholder: 'https://api.example.com/v1', inputMode: 'url' },
  },
  {
    name: 'model',
    label: 'Model',
    hint: 'One that reads images',
    inputProps: { placeholder: 'Your provider’s name for it' },
  },
] as const;

export function ProviderFields({ form }: { form: SchemaForm<ProviderValues> }): ReactElement[] {
  return FIELDS.map(({ name, label, hint, inputProps }) => (
    <Fragment key={name}>
      <SectionHeader title={label} detail={hint} />
      <RowGroup>
        <form.Field name={name}>
          {(field) => (
            <TextRow
              field={field}
              label={label}
              isLabelHidden
              autoCapitalize="none"
              autoCorrect={false}
              {...inputProps}
            />
          )}
        </form.Field>
      </RowGroup>
    </Fragment>
  ));
}
