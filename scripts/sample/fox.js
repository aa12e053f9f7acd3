import { BODY, COLLAR, DUST, EYES, HEAD, LEGS, SCARF_ENDS, SHADOWS, TAILS } from './foxParts.js';

// One stride, then a leap that lands back in the stride.
const POSES = [
  { lift: 0, pitch: -1, fore: 'ahead', hind: 'trail', tail: 'raised' },
  { lift: 0, pitch: -1, fore: 'under', hind: 'tucked', tail: 'raised', nod: 1 },
  { lift: 0, pitch: 0, fore: 'behind', hind: 'ahead', tail: 'level', nod: 1 },
  { lift: 0, pitch: 1, fore: 'tucked', hind: 'under', tail: 'level' },
  { lift: 1, pitch: 1, fore: 'reach', hind: 'behind', tail: 'streaming' },
  { lift: 2, pitch: 0, fore: 'reach', hind: 'trail', tail: 'level' },

  { lift: 0, pitch: -1, fore: 'ahead', hind: 'trail', tail: 'raised' },
  { lift: 0, pitch: -1, fore: 'under', hind: 'tucked', tail: 'raised', nod: 1 },
  { lift: -1, pitch: 0, fore: 'tucked', hind: 'tucked', tail: 'level', nod: 2, eyes: 'shut' },
  { lift: 0, pitch: 2, fore: 'tucked', hind: 'behind', tail: 'streaming', dust: 0 },
  { lift: 3, pitch: 2, fore: 'reach', hind: 'behind', tail: 'streaming', dust: 1 },
  { lift: 5, pitch: 1, fore: 'reach', hind: 'trail', tail: 'streaming', dust: 2, eyes: 'glad' },

  { lift: 6, pitch: 0, fore: 'reach', hind: 'trail', tail: 'streaming', eyes: 'glad' },
  { lift: 5, pitch: -1, fore: 'reach', hind: 'trail', tail: 'level', eyes: 'glad' },
  { lift: 2, pitch: -2, fore: 'ahead', hind: 'trail', tail: 'raised' },
];

const FAR_SIDE = { O: 'D', B: 'b' };

const farTwin = ({ rows, x, y }) => ({
  rows: rows.map((row) => row.replace(/[OB]/g, (colour) => FAR_SIDE[colour])),
  x: x + 3,
  y,
});

function layersOf({ lift, pitch, fore, hind, tail, nod = 0, eyes = 'open', dust }, index) {
  const back = 19 - lift;
  const shoulder = back - Math.max(pitch, 0);
  const rump = back + Math.min(pitch, 0);
  const head = shoulder - 12 + nod;
  const legs = [
    { rows: LEGS[hind], x: 6, y: rump + 5 },
    { rows: LEGS[fore], x: 14, y: shoulder + 5 },
  ];
  const trunk = [
    { rows: TAILS[tail], x: 1, y: rump - 10 },
    { rows: BODY, x: 9, y: rump, rise: pitch },
    ...legs,
    { rows: SCARF_ENDS[index % 2], x: 12, y: head + 9 },
    { rows: COLLAR, x: 16, y: head + 12 },
    { rows: HEAD, x: 16, y: head },
    { rows: EYES[eyes], x: 20, y: head + 7 },
  ];
  return [
    { parts: [{ rows: SHADOWS[Math.floor((lift + 1) / 3)], x: 6, y: 29 }] },
    { parts: [{ rows: DUST[dust] ?? [], x: 0, y: 27 }] },
    { outlined: true, parts: legs.map(farTwin) },
    { outlined: true, parts: trunk },
  ];
}

/** Each frame as its layers, from the back to the front. */
export const foxFrames = () => POSES.map(layersOf);
