import { toInstant, type Instant } from '@timesheet/core/time/instants';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** The present, drawn again at each step and when the app wakes, since timers sleep with it. */
export function useNow(stepMs = 15_000): Instant {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, stepMs);
    const waking = AppState.addEventListener('change', redraw);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, [stepMs]);
  return toInstant(Date.now());
}
