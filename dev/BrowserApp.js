import App from '../App.js';
import { createPlatform } from '../platform.js';
import { createBrowserFiles } from './browserFiles.js';

const platform = createPlatform({ files: createBrowserFiles() });
const { openRepository } = platform;
let tried = false;

// SQLite's worker never recovers from a failed start, so here Retry needs a fresh page.
platform.openRepository = () => {
  if (tried) return new Promise(() => window.location.reload());
  tried = true;
  return openRepository();
};

export default function BrowserApp() {
  return <App platform={platform} />;
}
