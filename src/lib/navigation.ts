import { router } from 'expo-router';

/** Opens the Events tab when the screen was opened directly and has no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
