import { registerApp } from './src/registerApp';
import { nativeServices } from './src/services/nativeServices';

registerApp(nativeServices);
