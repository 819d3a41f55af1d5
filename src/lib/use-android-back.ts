import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` is true, Android's Back calls `onBack` instead of leaving the screen. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });

    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
