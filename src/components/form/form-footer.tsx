import { useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FormController } from './use-form-controller';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { ScreenFooter } from '../ui/screen';

type FormFooterProps<Values> = { controller: FormController<Values>; saveLabel: string };

export function FormFooter<Values>({
  controller,
  saveLabel,
}: FormFooterProps<Values>): ReactElement {
  const { form, saveErrorMessage, submitForm } = controller;
  const { bottom } = useSafeAreaInsets();
  const isSaving = useStore(form.store, (state) => state.isSubmitting);

  // The keyboard covers the home bar, so the footer drops that inset while it is open.
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <ScreenFooter>
        {saveErrorMessage !== null && (
          <Notice tone="danger" title="Couldn’t save" message={saveErrorMessage} />
        )}
        <Button label={saveLabel} isBusy={isSaving} onPress={submitForm} />
      </ScreenFooter>
    </KeyboardStickyView>
  );
}
