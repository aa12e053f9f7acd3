/** What the fake cropper puts in the file of a frame with these bounds. */
export const fakeFrameText = ({ left, top, right, bottom }) =>
  `frame ${left},${top}-${right},${bottom}`;

/**
 * A cropper whose files spell out their bounds. It can yield them last first, as the interface
 * allows. `beforeFrame(count)` runs before each one, to throw or to cancel.
 */
export function createFakeCropper({ reversed = false, beforeFrame } = {}) {
  return {
    async *cut(sourceUri, cells) {
      for (let count = 0; count < cells.length; count += 1) {
        await beforeFrame?.(count);
        const index = reversed ? cells.length - 1 - count : count;
        yield { index, bytes: new TextEncoder().encode(fakeFrameText(cells[index])) };
      }
    },
  };
}
