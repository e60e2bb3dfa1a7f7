import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { nativeServices } from './src/services/nativeServices';

registerRootComponent(() => <App services={nativeServices} />);
