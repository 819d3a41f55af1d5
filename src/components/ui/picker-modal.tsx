import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { StackHeader } from './header';
import { Screen } from './screen';

type PickerModalProps = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

/** A full-screen picker above a form, for a list that is too long for a sheet or needs a search field. */
export function PickerModal({ isOpen, title, onClose, children }: PickerModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader title={title} onClose={onClose} />
        {children}
      </Screen>
    </Modal>
  );
}
