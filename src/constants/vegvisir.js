// The eight staves, clockwise from north: a stylised form of the Huld manuscript's figure, not a
// facsimile. Each is drawn pointing up from the origin. terminal is the shaft and its end, marks
// cross the shaft, and dots are [x, y] centres.
export const VEGVISIR_STAVES = [
  {
    terminal: 'M0 0V-96M-16 -96V-80H16V-96',
    marks: 'M-11 -71H11M-11 -63H11M-11 -55H11',
    dots: [],
  },
  {
    terminal: 'M0 0V-96M-15 -96V-81H15V-96',
    marks: 'M-11 -74A11 11 0 0 0 11 -74M-11 -55H11M-11 -36A11 11 0 0 1 11 -36',
    dots: [
      [-16, -55],
      [16, -55],
    ],
  },
  {
    terminal: 'M0 0V-96M-16 -96V-80H16V-96',
    marks: 'M-11 -61A11 11 0 0 1 11 -61M-11 -54H11M-11 -47A11 11 0 0 0 11 -47',
    dots: [],
  },
  {
    terminal: 'M0 0V-96M-17 -96V-82H17V-96',
    marks: 'M-10 -74H10M-10 -67H10M-10 -60H10M-11 -52A11 11 0 0 0 11 -52',
    dots: [],
  },
  {
    terminal: 'M0 0V-96M-24 -94V-72H24V-94M-12 -96V-82H12V-96',
    marks: 'M-28 -94H-20M20 -94H28M-4 -96H4M-11 -63H11M-11 -55H11',
    dots: [],
  },
  {
    terminal: 'M0 0V-96M-15 -96V-78H15V-96',
    marks: 'M-20 -89H-10M-5 -89H5M10 -89H20M-11 -69H11M-12 -60A12 12 0 0 0 12 -60',
    dots: [
      [-6, -43],
      [6, -43],
    ],
  },
  {
    terminal: 'M0 0V-96M-26 -94V-79H26V-94M-13 -95V-79M13 -95V-79',
    marks: 'M-11 -70H11M-11 -62H11M-11 -43A11 11 0 0 1 11 -43',
    dots: [],
  },
  {
    terminal: 'M0 0V-96M-16 -96V-81H16V-96',
    marks: 'M-8 -66a8 8 0 1 0 16 0a8 8 0 1 0 -16 0M-13 -50H13M-9 -43H9',
    dots: [],
  },
];

// At icon size the marks would run together, so each stave has this one crossbar in their place.
export const VEGVISIR_ICON_MARK = 'M-11 -54H11';
