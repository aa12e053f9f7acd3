// The pieces of a paper puppet. A letter is a colour of the palette, and a dot is no pixel.

export const PALETTE = {
  K: 0x3a1c2eff, // outline and eyes
  L: 0xffad4fff, // lit fur
  O: 0xf5832cff, // fur
  D: 0xcf5a2aff, // shaded fur
  B: 0x96483aff, // socks and ear tips
  b: 0x743737ff, // far socks
  W: 0xfff5e2ff, // white fur
  C: 0xebc8a9ff, // shaded white fur
  P: 0xff9c8fff, // ears and cheeks
  T: 0x35c4bcff, // scarf
  t: 0x1f8a9bff, // shaded scarf
  d: 0xb9aaa5b4, // dust
  s: 0x0a04104b, // shadow
};

export const OUTLINE = 'K';

const art = ([text]) => text.trim().split(/\s+/);

export const HEAD = art`
  .BB........BB..
  .BBB......BBB..
  .OPOO....OOPO..
  .OPPOO..OOPPO..
  .OPPOLLLLLOPO..
  .DOOLLLLLLLOOO.
  .DOOOOLLLLOOOO.
  DDOOOOOOOOOOOO.
  DOOOOOOOOOOOOO.
  WWWOOOOOOOOOOWW
  .WWPPWWWWKKWWPW
  CCWWWWWWWWWWWW.
  ..CCCWWWWWWCC..
`;

export const EYES = {
  open: art`
    .WK....WK.
    .KK....KK.
    .KK....KK.
  `,
  shut: art`
    .K......K.
    ..K....K..
    .K......K.
  `,
  glad: art`
    ..K....K..
    .K.K..K.K.
  `,
};

export const BODY = art`
  ..LLLLLLLOOOOO.
  .OOOLLLOOOOOOOW
  OOOOOOOOOOOOWWW
  OOOOOOOOOOOOWWW
  DOOOOOOOOOOOWWW
  DDOOODDDDOOOWWC
  .DDODCCCCDOOCC.
`;

export const TAILS = {
  raised: art`
    ..WW......
    .WWWW.....
    .WWWWW....
    CWWLWLL...
    CWOOLLL...
    DOOOOLLL..
    DOOOOOLL..
    DDOOOOOO..
    .DOOOOOO..
    .DDOOOOO..
    ..DDDOOOO.
    ....DDDDOO
  `,
  level: art`
    ..........
    ..........
    WW........
    WWWW......
    WWWWLL....
    CWWLLLL...
    CWOOOLLL..
    DOOOOOLL..
    DDOOOOOO..
    .DDOOOOOO.
    ..DDDOOOOO
    ....DDDDDO
  `,
  streaming: art`
    ..........
    ..........
    ..........
    ..........
    ..........
    ..........
    ...WLLL...
    WWWWWLLL..
    WWWWOOLLO.
    CWWWWOOOOO
    .CWOOOOOOO
    .CCDOOOODD
    ...DDDDD..
  `,
};

export const COLLAR = art`
  TTT........
  tTTTTTTTTT.
  .ttTTTTtt..
`;

export const SCARF_ENDS = [
  art`
    TT....
    tTTT..
    .ttTTT
    ...ttt
  `,
  art`
    ......
    ..TT..
    TTTtTT
    tt..tt
  `,
];

// The hip is the middle of the top row.
export const LEGS = {
  reach: art`
    ....OOO....
    ....DOOOOBB
    ......DDOBB
  `,
  ahead: art`
    ....OOO....
    ....DOO....
    .....DOO...
    ......DO...
    ......BBB..
    .......BB..
  `,
  under: art`
    ....OOO....
    ....DOO....
    ....DO.....
    ....DO.....
    ....BB.....
    ....BBB....
  `,
  behind: art`
    ....OOO....
    ...DOOO....
    ..DOOD.....
    ..DO.......
    .BBB.......
    .BB........
  `,
  trail: art`
    ...DOOO....
    ..DOOOD....
    BBODD......
    BB.........
  `,
  tucked: art`
    ....OOO....
    ....DOO....
    ....DOO....
    .....DBB...
    ......BB...
  `,
};

// From on the ground to high above it.
export const SHADOWS = [
  art`
    ...ssssssssssssssss...
    ssssssssssssssssssssss
    ...ssssssssssssssss...
  `,
  art`
    .....ssssssssssss.....
    ..ssssssssssssssssss..
    .....ssssssssssss.....
  `,
  art`
    .......ssssssss.......
    .....ssssssssssss.....
    .......ssssssss.......
  `,
];

export const DUST = [
  art`
    ......
    ......
    ....d.
    ...ddd
  `,
  art`
    ......
    ..dd..
    .dddd.
    ..dd..
  `,
  art`
    .d....
    d..d..
    .d....
  `,
];
