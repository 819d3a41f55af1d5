import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getLocalDate } from './calendar-date';
import { useRequiredContext } from './required-context';
import { useServices } from './services/context';

const MINUTE_MS = 60_000;

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getLocalDate(clock.getNow()));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function refreshToday(): void {
      setToday(getLocalDate(clock.getNow()));
    }

    // Midnight is a minute boundary in every time zone, so no time zone offset is needed.
    function scheduleRefresh(): void {
      const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
      timeoutId = setTimeout(() => {
        refreshToday();
        scheduleRefresh();
      }, delayMs);
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshToday);

    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The device's local date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
