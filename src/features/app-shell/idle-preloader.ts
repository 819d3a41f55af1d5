import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect } from 'react';

import { loadClaimFormModules } from '@/features/claims/form/load-modules';
import { useFinishedEvents } from '@/features/events/hooks';

/** Prepares the most used screens in idle time, once the Events tab has its figures. */
export function IdlePreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>): null {
  const areEventsLoaded = useFinishedEvents().isSuccess;

  useEffect(() => {
    if (!areEventsLoaded) {
      return;
    }

    const callbackIds = [
      requestIdleCallback(() => navigation.preload('claims')),
      requestIdleCallback(() => navigation.preload('mileage')),
      requestIdleCallback(loadClaimFormModules),
    ];

    return () => callbackIds.forEach((callbackId) => cancelIdleCallback(callbackId));
  }, [areEventsLoaded, navigation]);

  return null;
}
