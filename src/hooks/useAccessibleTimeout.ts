import { useEffect, useState } from 'react';

import { SCREEN_READER_TIMEOUT_MS } from '../constants/timeouts';
import { useServices } from '../services/ServicesContext';

/** Returns `timeoutMs`, or a timeout long enough to reach a control with a screen reader. */
export function useAccessibleTimeout(timeoutMs: number): number {
  const { addScreenReaderListener } = useServices();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    const subscription = addScreenReaderListener(setHasScreenReader);
    return () => subscription.remove();
  }, [addScreenReaderListener]);
  return hasScreenReader ? SCREEN_READER_TIMEOUT_MS : timeoutMs;
}
