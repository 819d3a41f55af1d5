import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';

import { useRequiredContext } from '@/lib/required-context';

import { Button } from './button';
import { Text } from './text';

type ConfirmationOptions = {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to `danger`. */
  confirmVariant?: 'danger' | 'primary';
};

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

type DialogProps = ConfirmationOptions & { onAnswer: (isConfirmed: boolean) => void };

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  onAnswer,
}: DialogProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView
        className="bg-black/60"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <View className="w-full max-w-[340px] gap-2 rounded-sheet bg-surface p-6">
          <Text role="heading" size="figure" weight="bold">
            {title}
          </Text>
          <Text color="text-muted" className="mb-3">
            {message}
          </Text>
          <Button label={confirmLabel} variant={confirmVariant} onPress={() => onAnswer(true)} />
          <Button label={cancelLabel} variant="muted" onPress={() => onAnswer(false)} />
        </View>
      </ScrollView>
    </Modal>
  );
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogProps, setDialogProps] = useState<DialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(async (options) => {
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) => {
      setDialogProps({ ...options, onAnswer: resolve });
    });
    setDialogProps(null);

    return isConfirmed;
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialogProps && <ConfirmationDialog {...dialogProps} />}
    </ConfirmationContext>
  );
}

/** Returns a function that shows the dialog and resolves to true when the user confirms. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationProvider');
}
