// Sums on bounds: { left, top, right, bottom }.

export const wholeOf = ({ width, height }) => ({ left: 0, top: 0, right: width, bottom: height });

export const widthOf = (box) => box.right - box.left;

export const heightOf = (box) => box.bottom - box.top;

export const areaOf = (box) => widthOf(box) * heightOf(box);

export const lengthOn = (axis, box) => box[axis.end] - box[axis.start];

export const middleOn = (axis, box) => (box[axis.start] + box[axis.end]) / 2;

/** How far two boxes overlap along an axis. A gap between them counts below zero. */
export const overlapOn = ({ start, end }, a, b) =>
  Math.min(a[end], b[end]) - Math.max(a[start], b[start]);

export const sharedArea = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom
    ? areaOf(common(a, b))
    : 0;

export const contains = (outer, inner) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.right >= inner.right &&
  outer.bottom >= inner.bottom;

export const grown = ({ left, top, right, bottom }, by) => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

export const moved = ({ left, top, right, bottom }, x, y) => ({
  left: left + x,
  top: top + y,
  right: right + x,
  bottom: bottom + y,
});

/** Outwards to whole pixels. */
export const scaled = ({ left, top, right, bottom }, factor) => ({
  left: Math.floor(left * factor),
  top: Math.floor(top * factor),
  right: Math.ceil(right * factor),
  bottom: Math.ceil(bottom * factor),
});

export function around(boxes) {
  let { left, top, right, bottom } = boxes[0];
  for (const box of boxes) {
    if (box.left < left) left = box.left;
    if (box.top < top) top = box.top;
    if (box.right > right) right = box.right;
    if (box.bottom > bottom) bottom = box.bottom;
  }
  return { left, top, right, bottom };
}

export const common = (a, b) => ({
  left: Math.max(a.left, b.left),
  top: Math.max(a.top, b.top),
  right: Math.min(a.right, b.right),
  bottom: Math.min(a.bottom, b.bottom),
});

/** The shortest way from one box to the other. */
export const gapBetween = (a, b) =>
  Math.hypot(
    Math.max(0, a.left - b.right, b.left - a.right),
    Math.max(0, a.top - b.bottom, b.top - a.bottom),
  );
