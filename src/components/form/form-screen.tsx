import type { ReactElement, ReactNode } from 'react';

import { navigateBack } from '@/lib/navigation';

import { DiscardGuard, type DiscardGuardProps } from './discard-guard';
import { FormFooter } from './form-footer';
import { FormScrollView } from './form-scroll-view';
import { StackHeader } from '../ui/header';
import { Screen } from '../ui/screen';

type FormScreenProps<Values> = DiscardGuardProps<Values> & {
  title: string;
  saveLabel: string;
  /** Usually the Delete icon button of an edit form. */
  headerAction?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values>({
  controller,
  title,
  saveLabel,
  headerAction,
  children,
  ...guardProps
}: FormScreenProps<Values>): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} action={headerAction} onClose={navigateBack} />
      <FormScrollView invalidSubmissionCount={controller.invalidSubmissionCount}>
        {children}
      </FormScrollView>
      <FormFooter controller={controller} saveLabel={saveLabel} />
      <DiscardGuard controller={controller} {...guardProps} />
    </Screen>
  );
}
