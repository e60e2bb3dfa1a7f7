import { Dimensions } from 'react-native';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles, browserSharing } from './browserFiles';
import { injectFault } from './faults';
import { createSampleDriver } from './sampleDatabase';
import { nativeServices } from '../src/services/nativeServices';
import type { Services, Subscription } from '../src/services/types';

const backListeners = new Set<() => boolean>();

/** The Escape key stands in for Android's back button. */
function addBackListener(listener: () => boolean): Subscription {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
}

function handleKeyUp(event: KeyboardEvent): void {
  if (event.key === 'Escape') [...backListeners].at(-1)?.();
}

/** The native services, with a stand-in for each one that a browser cannot run. */
export function createPreviewServices(query: URLSearchParams): Services {
  window.addEventListener('keyup', handleKeyUp);
  // react-native-web always reports 1. A larger value selects the layouts for large text.
  Object.assign(Dimensions.get('window'), { fontScale: Number(query.get('fontScale') ?? 1) });
  const services: Services = {
    ...nativeServices,
    database: query.has('items') ? createSampleDriver(query) : nativeServices.database,
    files: browserFiles,
    sharing: browserSharing,
    haptics: { playTick: () => undefined, playSuccess: () => undefined },
    addBackListener,
    // react-native-web always reports a screen reader, which would extend every timeout.
    addScreenReaderListener: () => ({ remove: () => undefined }),
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'auto' ? 'light dark' : scheme;
    },
    DatePicker: BrowserDatePicker,
  };
  return injectFault(services, query.get('fault'));
}
