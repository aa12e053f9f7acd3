import fc from 'fast-check';

const awkwardPiece = fc.constantFrom(
  ...'./\\ :|[]{}%#?*"<>^`_aЯйé한🔥\0\n\x7f\u0306\u2028',
  ...['..', '%2F', 'con', 'NUL.', '\ud83d', '\udd25', 'x'.repeat(120), 'й'.repeat(60)],
);

/** Anything that could be typed or pasted as an export's name. */
export const typedStems = fc.oneof(
  fc.string({ unit: awkwardPiece }),
  fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
);
