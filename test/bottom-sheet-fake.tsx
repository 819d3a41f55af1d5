import { Portal } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';

export { PortalProvider as BottomSheetModalProvider } from '@gorhom/portal';
export { ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    close: () => setIsPresented(false),
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}
