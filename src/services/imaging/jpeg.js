import { concat } from '../../png/index.js';

const PROGRESSIVE_FRAME = 0xc2;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APPLICATION_2 = 0xe2;
// In each segment of a profile, this is followed by its number and by how many there are.
const PROFILE_LABEL = 'ICC_PROFILE\0';

// Padding, a stuffed zero and the restart markers stand alone. All others lead a segment.
const leadsSegment = (marker) =>
  marker >= 0xc0 && marker < 0xff && (marker < 0xd0 || marker > END_OF_IMAGE);

/**
 * Whether a file has the marker. `visit(marker, data)` sees each segment before it. Segments are
 * skipped whole, since an EXIF thumbnail has markers of its own.
 */
function reaches(wanted, bytes, visit) {
  for (let at = bytes.indexOf(0xff, 2); at !== -1; at = bytes.indexOf(0xff, at)) {
    const marker = bytes[at + 1];
    if (marker === wanted) return true;
    const start = at + 4;
    at += leadsSegment(marker) ? 2 + ((bytes[at + 2] << 8) | bytes[at + 3]) : 1;
    visit?.(marker, bytes.subarray(start, at));
  }
  return false;
}

export const jpegEnds = (bytes) => reaches(END_OF_IMAGE, bytes);

// A progressive JPEG has no last pixel, and is decoded only at its end marker.
export const jpegEnding = (bytes) =>
  reaches(PROGRESSIVE_FRAME, bytes) ? [0xff, END_OF_IMAGE] : Array(8).fill(0);

function profileSegments(bytes) {
  const { length } = PROFILE_LABEL;
  const byNumber = [];
  reaches(START_OF_SCAN, bytes, (marker, data) => {
    const label = marker === APPLICATION_2 && String.fromCharCode(...data.subarray(0, length));
    if (label === PROFILE_LABEL) byNumber[data[length]] = data;
  });
  return byNumber.filter(Boolean);
}

/** A JPEG's ICC profile, or null. */
export function jpegProfile(bytes) {
  const parts = profileSegments(bytes).map((data) => data.subarray(PROFILE_LABEL.length + 2));
  return parts.length > 0 ? concat(() => parts) : null;
}

/** A copy in which no decoder finds a profile, so it decodes to the samples that are stored. */
export function drawableJpeg(bytes) {
  const copy = new Uint8Array(bytes);
  for (const data of profileSegments(copy)) data.fill(0);
  return copy;
}
