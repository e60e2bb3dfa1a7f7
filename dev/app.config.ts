import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json' with { type: 'json' };

const config: ExpoConfig = {
  name: 'Lastbox',
  slug: 'lastbox-dev',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};

export default config;
