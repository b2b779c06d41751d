// The app's mark on a 100 × 100 grid: a standing stone, its carved border, the rune Raidho and the ground.
export const APP_MARK_PATHS = [
  {
    path: 'M27 84C25 66 24 44 29 29C33 18 41 13 51 13C61 13 69 19 72 30C76 45 75 66 73 84',
    strokeWidth: 3.2,
  },
  {
    path: 'M33 84C31.5 66 30.5 45 34.7 31.5C37.6 23 43.5 19 51 19C58.5 19 64 23.5 66.3 32C69.6 45 68.7 66 67 84',
    strokeWidth: 0.9,
  },
  { path: 'M44 73V33L58 43L44 53L58.5 73', strokeWidth: 4.2 },
  { path: 'M17 84H83', strokeWidth: 3.2 },
];
