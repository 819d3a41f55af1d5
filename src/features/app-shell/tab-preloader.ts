import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { useFinishedEvents } from '@/features/events/hooks';

const PRELOADED_ROUTE_NAMES = ['claims', 'mileage'];

/** Mounts the list tabs in idle time once the Events tab has its figures, so that they open at once. */
export function TabPreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  const areEventsLoaded = useFinishedEvents().isSuccess;

  useEffect(() => {
    if (!areEventsLoaded) {
      return;
    }

    const callbackId = requestIdleCallback(() => {
      PRELOADED_ROUTE_NAMES.forEach((routeName) => navigation.preload(routeName));
    });

    return () => cancelIdleCallback(callbackId);
  }, [areEventsLoaded, navigation]);

  return null;
}
