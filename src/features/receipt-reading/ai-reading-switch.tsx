import type { ReactElement } from 'react';

import { useConfirmation } from '@/components/ui/confirmation';
import { Switch } from '@/components/ui/switch';
import { showToast } from '@/components/ui/toast';

import { AI_CONSENT_TEXT } from './consent';
import { useSetAiEnabled } from './hooks';

type AiReadingSwitchProps = { isOn: boolean; onEnabled?: () => void };

function reportFailure(): void {
  showToast({
    tone: 'danger',
    message: 'Couldn’t change AI reading',
    description: 'Check that your phone has free space, then try again.',
  });
}

/** Asks for consent before it turns on. */
export function AiReadingSwitch({ isOn, onEnabled }: AiReadingSwitchProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const { mutate: setAiEnabled } = useSetAiEnabled();

  async function enableAfterConsent(): Promise<void> {
    const hasConsented = await requestConfirmation({
      title: 'Turn on AI reading?',
      message: AI_CONSENT_TEXT,
      confirmLabel: 'Agree and turn on',
      cancelLabel: 'Keep it off',
      confirmVariant: 'primary',
    });

    if (hasConsented) {
      setAiEnabled(true, { onSuccess: onEnabled, onError: reportFailure });
    }
  }

  function disableReading(): void {
    setAiEnabled(false, { onError: reportFailure });
  }

  return (
    <Switch
      label="AI receipt reading"
      isOn={isOn}
      onChange={isOn ? disableReading : enableAfterConsent}
    />
  );
}
