import { useState } from 'react';
import { TOUCH } from '../constants/tokens.js';

const GAP = 6;

/** Measures a row, and fills it exactly with as many square tiles as a thumb can hit. */
export function useTileRow() {
  const [width, setWidth] = useState(TOUCH);
  const slots = Math.max(1, Math.floor((width + GAP) / (TOUCH + GAP)));
  return {
    slots,
    gap: GAP,
    size: (width + GAP) / slots - GAP,
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}
