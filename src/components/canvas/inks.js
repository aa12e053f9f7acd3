const ART_CUT_OFF = 'rgba(229, 60, 66, 0.6)';

/** The canvas's colours. Each line has a halo of the opposite tone, so it shows on any art. */
export function canvasInks(palette, { draft, cutsArt }) {
  const [fore, back] = palette.dark
    ? ['250, 250, 251', '0, 0, 0']
    : ['27, 27, 31', '255, 255, 255'];
  return {
    highlight: palette.highlight,
    onHighlight: palette.onHighlight,
    edited: '#4DB8FF',
    tag: 'rgba(27, 27, 31, 0.75)',
    onTag: '#FFFFFF',
    line: draft ? '#FFB300' : `rgba(${fore}, 0.55)`,
    halo: draft ? 'rgba(27, 27, 31, 0.3)' : `rgba(${back}, 0.35)`,
    outside: `rgba(18, 18, 21, ${draft ? 0.38 : 0.2})`,
    leftover: cutsArt ? ART_CUT_OFF : `rgba(255, 150, 40, ${draft ? 0.45 : 0.2})`,
    veil: palette.dark ? 'rgba(40, 40, 46, 0.7)' : 'rgba(205, 205, 212, 0.72)',
    hatch: `rgba(${fore}, 0.35)`,
  };
}
