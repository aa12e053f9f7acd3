// The ways in which frames are packed into a sheet, each as options for layOut.
import { opaque } from './picture.js';

export const EDGE_TO_EDGE = 'edge to edge';
const GAPS = [...Array(11).fill(1), ...Array(8).fill(2), 3, 3, 4, 4, 5, 6, 8, 10, 12, 16, 32];

const both = (value) => [value, value];

export const PACKINGS = {
  [EDGE_TO_EDGE]: () => ({}),
  spacing: (random) => ({ spacing: both(random.pick(GAPS)) }),
  'margin and spacing': (random) => {
    const gap = random.pick(GAPS);
    const margin = random.pick([gap, gap, gap, gap, gap, random.pick(GAPS)]);
    return random.chance(0.9)
      ? { spacing: both(random.chance(0.8) ? gap : 0), margin: both(margin) }
      : { spacing: [gap, random.pick(GAPS)], margin: [margin, random.pick(GAPS)] };
  },
  'trailing spacing': (random) => {
    const spacing = both(random.pick([1, 1, 2, 2, 4]));
    return random.chance(0.8)
      ? { spacing, tail: spacing }
      : { spacing, margin: spacing, tail: [0, 0] };
  },
  padded: () => ({ margin: both(1), spacing: both(2) }),
  extruded: (random) => {
    const extrude = random.pick([1, 1, 1, 1, 1, 1, 1, 2, 2, 4]);
    return { extrude, margin: both(extrude), spacing: both(2 * extrude) };
  },
  'grid lines': (random) => {
    const spacing = both(random.pick([1, 1, 2]));
    const gapColor = opaque(random.between(0, 0xffffff));
    const margin = random.pick([spacing, [0, 0]]);
    return { spacing, margin, tail: random.pick([margin, margin, spacing, [0, 0]]), gapColor };
  },
  'left-over pixels': (random, sizes, counts) => {
    const gap = random.pick([0, 0, 0, 1, 2, 2]);
    const margin = random.pick([0, gap]);
    const toPowerOfTwo = random.chance(0.4);
    const tail = sizes.map((size, axis) => {
      const used = margin + counts[axis] * (size + gap) - gap;
      // Beside a single cell, blank pixels would be that cell's own.
      if (counts[axis] === 1) return margin;
      if (toPowerOfTwo) return 2 ** Math.ceil(Math.log2(used)) - used;
      return random.pick([0, random.between(1, 2), random.between(1, size - 1)]);
    });
    return { tail, spacing: both(gap), margin: both(margin) };
  },
};

// Most real sheets are packed edge to edge, and the fit should expect that.
export const PACKING_MIX = [
  ...Object.keys(PACKINGS),
  ...['spacing', 'extruded', 'margin and spacing'],
  ...Array(12).fill(EDGE_TO_EDGE),
];
