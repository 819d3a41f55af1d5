import { useStore } from '@tanstack/react-form';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';

import type { FormController } from './use-form-controller';
import { useConfirmation } from '../ui/confirmation';

export type DiscardGuardProps<Values> = {
  controller: FormController<Values>;
  /** Unsaved changes that the form's values do not hold. */
  hasExternalChanges?: boolean;
  onDiscard?: () => void;
};

/**
 * Asks before the Close button, the back swipe or Android's Back removes a changed form. It is a
 * component, not a hook, so that its subscriptions do not render the whole form.
 */
export function DiscardGuard<Values>({
  controller,
  hasExternalChanges = false,
  onDiscard,
}: DiscardGuardProps<Values>): null {
  const { form, isExitAllowed } = controller;
  const isSaving = useStore(form.store, (state) => state.isSubmitting);
  const hasChangedValues = useStore(form.store, (state) => !state.isDefaultValue);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(action: NavigationAction): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard changes?',
      message: 'What you have entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });

    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(action);
    }
  }

  // During a save the request is ignored: the save navigates or reports its failure on the form.
  usePreventRemove(hasChangedValues || hasExternalChanges || isSaving, ({ data }) => {
    if (isExitAllowed()) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      void confirmDiscard(data.action);
    }
  });

  return null;
}
