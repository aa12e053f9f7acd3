// The chunks that say what samples look like. They hold for any part of an image, so frames get them.
import { deflate } from 'pako';
import { concat, int32At, tagAt } from './chunks.js';

export const GREY = 0;
export const RGB = 2;
export const PALETTE = 3;
export const HAS_ALPHA = 4;

const exactly = (length) => (data) => data.length === length;
const colorSamples = (colorType) => (colorType & RGB ? 3 : 1);
const isOneColor = (data, { colorType }) => data.length === 2 * colorSamples(colorType);

// Whether each one's data suits the image.
const RULES = {
  cICP: exactly(4),
  iCCP: (data) => data.indexOf(0) > 0,
  sRGB: exactly(1),
  gAMA: exactly(4),
  cHRM: exactly(32),
  mDCV: exactly(24),
  cLLI: exactly(8),
  sBIT: (data, { colorType }) => data.length === colorSamples(colorType) + (colorType >> 2),
  PLTE: (data, { colorType }) => colorType & RGB && data.length > 0,
  tRNS: (data, png) =>
    png.colorType === PALETTE || (!(png.colorType & HAS_ALPHA) && isOneColor(data, png)),
  bKGD: (data, png) =>
    png.colorType === PALETTE ? data.length === 1 && data[0] < png.entries : isOneColor(data, png),
  pHYs: exactly(9),
};

export const COLOR_CHUNKS = new Set(Object.keys(RULES));

// Some decoders ignore the bits that a sample has beyond its depth, and others match no pixel.
const withinDepth = (samples, depth) =>
  Uint8Array.from(samples, (byte, at) => byte & ((2 ** depth - 1) >> (at % 2 ? 0 : 8)));

/** Those of a file's colour chunks that every decoder reads alike, fitted to its palette and depth. */
export function soundColors(found, { colorType, depth }) {
  const { PLTE, tRNS, bKGD, ...others } = found;
  const entries = Math.min(Math.floor((PLTE?.length ?? 0) / 3), 2 ** depth, 256);
  const inOrder = Object.entries({
    ...others,
    PLTE: PLTE?.subarray(0, entries * 3),
    tRNS: colorType === PALETTE ? tRNS?.subarray(0, entries) : tRNS && withinDepth(tRNS, depth),
    bKGD,
  });
  return Object.fromEntries(
    inOrder.filter(([type, data]) => data && RULES[type](data, { colorType, entries })),
  );
}

/** The colour chunks that still hold once an image is given another colour type, not a grey one. */
export function colorSpaceOf({ colors, colorType }) {
  const { PLTE, tRNS, bKGD, sBIT, ...kept } = colors;
  if (!(colorType & RGB)) delete kept.iCCP;
  return kept;
}

// The profile's name, "ICC", its terminator and the compression method.
const PROFILE_PREFIX = [0x49, 0x43, 0x43, 0, 0];

// An ICC profile begins with its length, and names what it describes and then its own format.
const isRgbProfile = (profile) =>
  int32At(profile, 0) <= profile.length &&
  tagAt(profile, 16) === 'RGB ' &&
  tagAt(profile, 36) === 'acsp';

/** The colour chunks for another format's ICC profile: none unless it is whole and of RGB. */
export function profileChunks(profile) {
  if (!profile || !isRgbProfile(profile)) return {};
  const packed = deflate(profile.subarray(0, int32At(profile, 0)));
  return { iCCP: concat(() => [PROFILE_PREFIX, packed]) };
}
