const SHARED = { highlight: '#FFC233', onHighlight: '#1B1B1F' };

// Both palettes have the same keys.
export const PALETTES = {
  light: {
    ...SHARED,
    dark: false,
    page: '#FFFFFF',
    card: '#FFFFFF',
    well: '#F3F3F5',
    stage: '#DADAE0',
    checker: ['#FFFFFF', '#E9E9EE'],
    ink: '#1B1B1F',
    secondInk: '#55565E',
    muted: '#6A6C75',
    line: '#E1E1E6',
    wash: '#FFF3CF',
    onWash: '#755400',
    star: '#C98A00',
    good: '#17793F',
    bad: '#C62F35',
    veil: 'rgba(12, 12, 14, 0.5)',
    restingShadow: '0 4px 14px rgba(27, 27, 31, 0.06)',
    floatingShadow: '0 4px 20px rgba(27, 27, 31, 0.16)',
    glowShadow: '0 6px 20px rgba(255, 194, 51, 0.5)',
  },
  dark: {
    ...SHARED,
    dark: true,
    page: '#0C0C0E',
    card: '#1B1B1F',
    well: '#2A2A30',
    stage: '#121215',
    checker: ['#3A3A41', '#303036'],
    ink: '#FAFAFB',
    secondInk: '#C4C5CC',
    muted: '#9A9CA6',
    line: '#38383F',
    wash: '#3B2F0C',
    onWash: '#FFC233',
    star: '#FFC233',
    good: '#5BD68A',
    bad: '#FF7A7D',
    veil: 'rgba(0, 0, 0, 0.68)',
    restingShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
    floatingShadow: '0 4px 20px rgba(0, 0, 0, 0.5)',
    glowShadow: '0 6px 20px rgba(255, 194, 51, 0.25)',
  },
};

export const RADIUS = { panel: 20, card: 16, button: 14, field: 12, pill: 999 };

export const EDGE = 16;
export const TOUCH = 44;
export const READABLE_WIDTH = 640;
/** How far text follows the system's size where its room is fixed. */
export const MAX_TEXT_SCALE = 1.3;

export const TYPEFACES = {
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  mono: 'RobotoMono_500Medium',
};

export const TYPE_SCALE = {
  title: { fontFamily: TYPEFACES.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  headline: { fontFamily: TYPEFACES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  header: { fontFamily: TYPEFACES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: TYPEFACES.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: TYPEFACES.medium, fontSize: 14, lineHeight: 21 },
  control: { fontFamily: TYPEFACES.semibold, fontSize: 13, lineHeight: 18 },
  smallControl: { fontFamily: TYPEFACES.semibold, fontSize: 12, lineHeight: 15 },
  detail: { fontFamily: TYPEFACES.medium, fontSize: 12, lineHeight: 17 },
  notice: { fontFamily: TYPEFACES.medium, fontSize: 12, lineHeight: 15 },
  caption: { fontFamily: TYPEFACES.semibold, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: TYPEFACES.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  number: { fontFamily: TYPEFACES.mono, fontSize: 16, lineHeight: 22 },
  code: { fontFamily: TYPEFACES.mono, fontSize: 12, lineHeight: 19 },
};
