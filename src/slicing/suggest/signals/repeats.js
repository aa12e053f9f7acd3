const DIVISORS = [2, 3, 5];

const NO_REPEAT = {
  likeness: 0,
  likenessPeak: 0,
  likenessOverDivisors: 0,
  inkRhythm: 0,
  inkRhythmOverDivisors: 0,
  edgeRhythm: 0,
  edgeRhythmPeak: 0,
  edgeRhythmOverDivisors: 0,
};

/** Whether the sheet repeats at a pitch, and better than at its neighbours and its divisors. */
export function repeatSignals({ likeness, inkRhythm, edgeRhythm, grain }, pitch) {
  if (pitch === null) return NO_REPEAT;
  const parts = DIVISORS.map((divisor) => Math.round(pitch / divisor));
  const neighbours = [Math.max(1, pitch - grain), pitch + grain];
  const lead = (measure, rivals) => measure(pitch) - Math.max(...rivals.map(measure));
  const magnified = (value) => Math.asinh(20 * value);
  return {
    likeness: likeness(pitch),
    likenessPeak: magnified(lead(likeness, neighbours)),
    likenessOverDivisors: lead(likeness, parts),
    inkRhythm: inkRhythm(pitch),
    inkRhythmOverDivisors: lead(inkRhythm, parts),
    edgeRhythm: edgeRhythm(pitch),
    edgeRhythmPeak: magnified(lead(edgeRhythm, neighbours)),
    edgeRhythmOverDivisors: lead(edgeRhythm, parts),
  };
}
