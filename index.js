import { registerRootComponent } from 'expo';
import App from './App.js';
import { createPlatform } from './platform.js';
import { createDeviceFiles } from './src/services/device/files.js';

const platform = createPlatform({ files: createDeviceFiles() });

registerRootComponent(() => <App platform={platform} />);
