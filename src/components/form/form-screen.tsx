import { useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib/navigation';

import { FormScrollView } from './form-scroll-view';
import { useDiscardGuard } from './use-discard-guard';
import type { FormController } from './use-form-controller';
import { Button } from '../ui/button';
import { StackHeader } from '../ui/header';
import { Notice } from '../ui/notice';
import { Screen, ScreenFooter } from '../ui/screen';

type FormScreenProps<Values> = {
  controller: FormController<Values>;
  title: string;
  saveLabel: string;
  /** Usually the Delete icon button of an edit form. */
  headerAction?: ReactNode;
  /** Unsaved changes that the form's values do not hold. */
  hasExternalChanges?: boolean;
  onDiscard?: () => void;
  children: ReactNode;
};

export function FormScreen<Values>({
  controller,
  title,
  saveLabel,
  headerAction,
  hasExternalChanges = false,
  onDiscard,
  children,
}: FormScreenProps<Values>): ReactElement {
  const { form, saveErrorMessage, invalidSubmissionCount, submitForm, isExitAllowed } = controller;
  const { bottom } = useSafeAreaInsets();
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const hasChangedValues = useStore(form.store, (state) => !state.isDefaultValue);

  useDiscardGuard({
    hasChanges: hasChangedValues || hasExternalChanges,
    isSaving,
    isExitAllowed,
    onDiscard,
  });

  return (
    <Screen>
      <StackHeader title={title} action={headerAction} onClose={navigateBack} />
      <FormScrollView invalidSubmissionCount={invalidSubmissionCount}>{children}</FormScrollView>

      {/* The keyboard covers the home bar, so the footer drops that inset while it is open. */}
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFooter>
          {saveErrorMessage !== null && (
            <Notice tone="danger" title="Couldn’t save" message={saveErrorMessage} />
          )}
          <Button label={saveLabel} isBusy={isSaving} onPress={submitForm} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
