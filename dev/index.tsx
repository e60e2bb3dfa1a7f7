import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { nativeServices } from '../src/services/nativeServices';
import { createPreviewServices } from './previewServices';

const services =
  Platform.OS === 'web'
    ? createPreviewServices(new URLSearchParams(location.search))
    : nativeServices;

registerRootComponent(() => <App services={services} />);
