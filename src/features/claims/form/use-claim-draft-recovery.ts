import { router, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/lib/services/context';

import { readFormDraft } from './form-draft';

/** Reopens the claim form that was open when the system ended the app. The tabs layout calls this. */
export function useClaimDraftRecovery(): void {
  const { flagStore } = useServices();
  const navigation = useNavigation();

  const reopenForm = useEffectEvent(() => {
    const draft = readFormDraft(flagStore);
    if (draft === null) {
      return;
    }

    // A launch link is replayed after a restart, and the form takes the place of its screen.
    const openRoute = navigation.isFocused() ? router.push : router.replace;
    openRoute({ pathname: '/claims/[id]', params: { id: draft.claimId } });
  });

  useEffect(() => reopenForm(), []);
}
