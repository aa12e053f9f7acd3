import App from '../App.js';
import { createPlatform } from '../platform.js';
import { recordError } from '../src/utils/recordError.js';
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

window.addEventListener('error', (event) =>
  recordError(event.error ?? event.message, 'uncaught error'),
);
window.addEventListener('unhandledrejection', (event) =>
  recordError(event.reason, 'unhandled rejection'),
);

export default function BrowserApp() {
  return <App platform={platform} />;
}
