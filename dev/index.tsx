import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createPreviewServices } from './previewServices';
import { App } from '../src/App';
import { nativeServices } from '../src/services/nativeServices';

const services =
  Platform.OS === 'web'
    ? createPreviewServices(new URLSearchParams(location.search))
    : nativeServices;

registerRootComponent(() => <App services={services} />);
