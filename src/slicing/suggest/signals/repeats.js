const DIVISORS = [2, 3, 5];

const NO_REPEAT = {
  likenessPeak: 0,
  likenessOverDivisors: 0,
  edgeRhythm: 0,
  edgeRhythmPeak: 0,
  edgeRhythmOverDivisors: 0,
};

/** Whether the sheet repeats at a pitch, and better than at its neighbours and its divisors. */
export function repeatSignals({ likeness, edgeRhythm, grain }, pitch) {
  if (pitch === null) return NO_REPEAT;
  const parts = DIVISORS.map((divisor) => Math.round(pitch / divisor));
  // Two pixels on as well, since dithering repeats at every even pitch.
  const neighbours = [Math.max(1, pitch - grain), pitch + grain, pitch + 2 * grain];
  const lead = (measure, rivals) => measure(pitch) - Math.max(...rivals.map(measure));
  const magnified = (value) => Math.asinh(20 * value);
  return {
    likenessPeak: magnified(lead(likeness, neighbours)),
    likenessOverDivisors: lead(likeness, parts),
    edgeRhythm: edgeRhythm(pitch),
    edgeRhythmPeak: magnified(lead(edgeRhythm, neighbours)),
    edgeRhythmOverDivisors: lead(edgeRhythm, parts),
  };
}
