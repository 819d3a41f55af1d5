import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';

import { useConfirmation } from '../ui/confirmation';

type DiscardGuardOptions = {
  hasChanges: boolean;
  isSaving: boolean;
  isExitAllowed: () => boolean;
  onDiscard?: () => void;
};

/** Asks before the Close button, the back swipe or Android's Back removes a changed form. */
export function useDiscardGuard({
  hasChanges,
  isSaving,
  isExitAllowed,
  onDiscard,
}: DiscardGuardOptions): void {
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
  usePreventRemove(hasChanges || isSaving, ({ data }) => {
    if (isExitAllowed()) {
      navigation.dispatch(data.action);
    } else if (!isSaving) {
      void confirmDiscard(data.action);
    }
  });
}
