// Chromium's software WebGL says this of itself whenever a canvas is shown.
const DRIVER_CHATTER = /GL Driver Message|CONTEXT_LOST_WEBGL: loseContext/;
// react-native-web says this of how Paper animates and casts shadows on a phone.
const PAPER_CHATTER = /^(Animated: `useNativeDriver` is not|"shadow\*" style props are deprecated)/;

/** Collects what must never happen: an error or warning, or a request beyond the app's origin. */
export function watchForTrouble(context, url) {
  const trouble = [];
  context.on('weberror', (failure) => trouble.push(`error: ${failure.error().message}`));
  context.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    const text = message.text();
    if (!DRIVER_CHATTER.test(text) && !PAPER_CHATTER.test(text)) trouble.push(`console: ${text}`);
  });
  context.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (origin !== url && protocol !== 'data:') trouble.push(`request: ${request.url()}`);
  });
  return trouble;
}
