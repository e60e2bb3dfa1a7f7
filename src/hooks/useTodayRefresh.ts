import { useEffect } from 'react';
import { AppState } from 'react-native';

import { calculateMsUntilTomorrow } from '../domain/dates';
import { useActions } from '../store/hooks';

/** Timers ignore changes to the clock and the time zone, so the date is also polled. */
const POLL_INTERVAL_MS = 60_000;

/** Keeps `today` current at midnight and when the app returns to the foreground. */
export function useTodayRefresh(): void {
  const { refreshToday } = useActions();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshAndSchedule(): void {
      refreshToday();
      clearTimeout(timer);
      timer = setTimeout(
        refreshAndSchedule,
        Math.min(calculateMsUntilTomorrow(new Date()), POLL_INTERVAL_MS),
      );
    }
    refreshAndSchedule();
    const subscription = AppState.addEventListener('change', refreshAndSchedule);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [refreshToday]);
}
