import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/ServicesContext';

/** Handles Android's back button while `isEnabled`. The handler that was enabled last wins. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const { addBackListener } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = addBackListener(() => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, addBackListener]);
}
