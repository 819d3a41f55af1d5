import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/lib/required-context';

const SetOpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets, and hides the screens behind an open one from screen readers. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <BottomSheetModalProvider>
      <View aria-hidden={openSheetCount > 0} collapsable={false} className="flex-1">
        <SetOpenSheetCountContext value={setOpenSheetCount}>{children}</SetOpenSheetCountContext>
      </View>
    </BottomSheetModalProvider>
  );
}

export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = useRequiredContext(SetOpenSheetCountContext, 'SheetProvider');

  useEffect(() => {
    if (!isOpen) {
      return;
    }

    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}
