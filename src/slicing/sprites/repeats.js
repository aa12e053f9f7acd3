export const SMALLEST_PITCH = 3;
const SAMPLES = 192;
const SAME_SHADE = 200;
const PEAKS = 4;

/** How much of the ink falls on ink when it is moved along by `lag`. */
export function sameInk({ ink, start, end }, lag) {
  const step = Math.ceil((end - start) / SAMPLES);
  // Art at either end may have moved to where none is.
  const reach = lag >> 2;
  let shared = 0;
  let all = 0;
  for (let at = start - reach; at + lag < end + reach; at += step) {
    const here = at < start ? 0 : ink[at];
    const there = at + lag < end ? ink[at + lag] : 0;
    shared += here < there ? here : there;
    all += here + there;
  }
  return all && (2 * shared) / all;
}

/** How much of the art falls on art of its own shade when it is moved along by `lag`. */
export function sameShade({ shades, probes, ink: { length }, start, end }, lag) {
  const first = Math.max(0, start - (lag >> 2));
  const last = Math.min(length, end + (lag >> 2));
  let same = 0;
  // A handful of probes proves little.
  let all = 10;
  for (let place = 0; place < probes.length; place++) {
    const probe = probes[place];
    const at = probe % length;
    if (at + lag >= last && at - lag < first) continue;
    const apart = shades[probe] - shades[at + lag < last ? probe + lag : probe - lag];
    const likeness = apart < 0 ? SAME_SHADE + apart : SAME_SHADE - apart;
    if (likeness > 0) same += likeness;
    all++;
  }
  return same / SAME_SHADE / all;
}

/** The few lags at which a profile is most like itself. */
export async function likelyPitches(profile, pace) {
  const lags = [];
  const values = [];
  for (
    let lag = SMALLEST_PITCH - 1;
    lag <= profile.end - profile.start;
    lag += Math.ceil(lag / 40)
  ) {
    lags.push(lag);
    values.push(sameInk(profile, lag) + sameShade(profile, lag));
    if (lags.length % 32 === 0) await pace();
  }
  const peaks = [];
  for (let at = 1, lowest = values[0]; at < lags.length - 1; at++) {
    lowest = Math.min(lowest, values[at]);
    if (values[at] > values[at - 1] && values[at] >= values[at + 1]) {
      // A pitch goes before its multiples.
      peaks.push({ lag: lags[at], height: (values[at] - lowest) / lags[at] ** 0.25 });
    }
  }
  const chosen = [];
  for (const { lag } of peaks.sort((a, b) => b.height - a.height)) {
    if (chosen.every((other) => Math.abs(other - lag) > lag / 16)) chosen.push(lag);
  }
  return chosen.slice(0, PEAKS);
}
