import App from '../App.js';
import { createPlatform } from '../platform.js';
import { createBrowserFiles } from './browserFiles.js';

const platform = createPlatform({ files: createBrowserFiles() });

export default function BrowserApp() {
  return <App platform={platform} />;
}
