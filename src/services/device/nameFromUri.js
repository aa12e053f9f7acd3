// The Android providers whose document ids end in a real path, and what precedes that path.
const PATH_PREFIXES = new Map([
  ['com.android.externalstorage.documents', /^[^:]+:/],
  ['com.android.providers.downloads.documents', /^raw:/],
]);

/** The real name of the file or folder at a URI, or null where the URI does not tell it. */
export function nameFromUri(uri) {
  const [scheme, , authority, ...segments] = uri.replace(/\/$/, '').split('/');
  const tail = decodeURIComponent(segments.pop());
  if (scheme === 'file:') return tail;

  const prefix = PATH_PREFIXES.get(authority);
  if (!prefix?.test(tail)) return null;
  return tail.replace(prefix, '').split('/').pop() || null;
}
