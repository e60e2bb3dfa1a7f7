import { Platform } from 'react-native';

import { createPreviewServices } from './previewServices';
import { registerApp } from '../src/registerApp';
import { nativeServices } from '../src/services/nativeServices';

registerApp(
  Platform.OS === 'web'
    ? createPreviewServices(new URLSearchParams(location.search))
    : nativeServices,
);
