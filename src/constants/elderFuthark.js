// Strokes are polylines of [x, y] on a grid 100 high, with y pointing down and the stave at x = 0.
// A rune without a full-height stave is centred on x = 0.
const STAVE = [
  [0, 0],
  [0, 100],
];

export const ELDER_FUTHARK = [
  {
    id: 'elder-fehu',
    name: 'Fehu',
    strokes: [
      STAVE,
      [
        [0, 30],
        [28, 4],
      ],
      [
        [0, 56],
        [38, 21],
      ],
    ],
  },
  {
    id: 'elder-uruz',
    name: 'Uruz',
    strokes: [
      STAVE,
      [
        [0, 0],
        [40, 32],
        [40, 100],
      ],
    ],
  },
  {
    id: 'elder-thurisaz',
    name: 'Thurisaz',
    strokes: [
      STAVE,
      [
        [0, 24],
        [32, 50],
        [0, 76],
      ],
    ],
  },
  {
    id: 'elder-ansuz',
    name: 'Ansuz',
    strokes: [
      STAVE,
      [
        [0, 0],
        [34, 24],
      ],
      [
        [0, 28],
        [34, 52],
      ],
    ],
  },
  {
    id: 'elder-raidho',
    name: 'Raidho',
    strokes: [
      STAVE,
      [
        [0, 0],
        [34, 25],
        [0, 50],
        [36, 100],
      ],
    ],
  },
  {
    id: 'elder-kenaz',
    name: 'Kenaz',
    strokes: [
      [
        [18, 18],
        [-18, 50],
        [18, 82],
      ],
    ],
  },
  {
    id: 'elder-gebo',
    name: 'Gebo',
    strokes: [
      [
        [-30, 0],
        [30, 100],
      ],
      [
        [30, 0],
        [-30, 100],
      ],
    ],
  },
  {
    id: 'elder-wunjo',
    name: 'Wunjo',
    strokes: [
      STAVE,
      [
        [0, 0],
        [32, 24],
        [0, 48],
      ],
    ],
  },
  {
    id: 'elder-hagalaz',
    name: 'Hagalaz',
    strokes: [
      STAVE,
      [
        [42, 0],
        [42, 100],
      ],
      [
        [0, 36],
        [42, 64],
      ],
    ],
  },
  {
    id: 'elder-nauthiz',
    name: 'Nauthiz',
    strokes: [
      STAVE,
      [
        [-22, 36],
        [22, 64],
      ],
    ],
  },
  { id: 'elder-isa', name: 'Isa', strokes: [STAVE] },
  {
    id: 'elder-jera',
    name: 'Jera',
    strokes: [
      [
        [-3, 8],
        [-31, 36],
        [-3, 64],
      ],
      [
        [3, 36],
        [31, 64],
        [3, 92],
      ],
    ],
  },
  {
    id: 'elder-eihwaz',
    name: 'Eihwaz',
    strokes: [
      STAVE,
      [
        [0, 0],
        [26, 22],
      ],
      [
        [0, 100],
        [-26, 78],
      ],
    ],
  },
  {
    id: 'elder-perthro',
    name: 'Perthro',
    strokes: [
      STAVE,
      [
        [0, 0],
        [22, 24],
        [42, 2],
      ],
      [
        [0, 100],
        [22, 76],
        [42, 98],
      ],
    ],
  },
  {
    id: 'elder-algiz',
    name: 'Algiz',
    strokes: [
      STAVE,
      [
        [-30, 4],
        [0, 42],
        [30, 4],
      ],
    ],
  },
  {
    id: 'elder-sowilo',
    name: 'Sowilo',
    strokes: [
      [
        [16, 0],
        [-20, 37],
        [20, 63],
        [-16, 100],
      ],
    ],
  },
  {
    id: 'elder-tiwaz',
    name: 'Tiwaz',
    strokes: [
      STAVE,
      [
        [-30, 30],
        [0, 0],
        [30, 30],
      ],
    ],
  },
  {
    id: 'elder-berkano',
    name: 'Berkano',
    strokes: [
      STAVE,
      [
        [0, 0],
        [32, 25],
        [0, 50],
        [32, 75],
        [0, 100],
      ],
    ],
  },
  {
    id: 'elder-ehwaz',
    name: 'Ehwaz',
    strokes: [
      STAVE,
      [
        [0, 0],
        [25, 30],
        [50, 0],
        [50, 100],
      ],
    ],
  },
  {
    id: 'elder-mannaz',
    name: 'Mannaz',
    strokes: [
      STAVE,
      [
        [50, 0],
        [50, 100],
      ],
      [
        [0, 0],
        [50, 44],
      ],
      [
        [50, 0],
        [0, 44],
      ],
    ],
  },
  {
    id: 'elder-laguz',
    name: 'Laguz',
    strokes: [
      STAVE,
      [
        [0, 0],
        [32, 28],
      ],
    ],
  },
  {
    id: 'elder-ingwaz',
    name: 'Ingwaz',
    strokes: [
      [
        [0, 20],
        [27, 50],
        [0, 80],
        [-27, 50],
        [0, 20],
      ],
    ],
  },
  {
    id: 'elder-dagaz',
    name: 'Dagaz',
    strokes: [
      [
        [-34, 4],
        [-34, 96],
        [34, 4],
        [34, 96],
        [-34, 4],
      ],
    ],
  },
  {
    id: 'elder-othala',
    name: 'Othala',
    strokes: [
      [
        [-32, 100],
        [27, 31],
        [0, 0],
        [-27, 31],
        [32, 100],
      ],
    ],
  },
];
