import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Text that changes with each keystroke is announced once, when the typing pauses. */
const DEBOUNCE_MS = 500;

/** Has the screen reader speak `text`. iOS ignores `aria-live`, and neither phone speaks an alert role. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement interrupts the one before it.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` when it appears or changes, unless its screen is covered or is a hidden tab. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = useNavigation();

  useEffect(() => {
    if (text === undefined) {
      return;
    }

    const timeoutId = setTimeout(() => {
      if (navigation.isFocused()) {
        announceText(text);
      }
    }, DEBOUNCE_MS);

    return () => clearTimeout(timeoutId);
  }, [navigation, text]);
}
