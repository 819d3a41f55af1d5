import { useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { ScrollView as BottomSheetScrollView } from 'react-native';

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    close: () => setIsPresented(false),
  }));

  return isPresented ? children : null;
}
