// Indexed as Date.prototype.getDay is: 0 is Sunday.
export const OLD_NORSE_WEEKDAYS = [
  { name: 'Sunnudagr', shortName: 'Sun', meaning: 'The sun’s day' },
  { name: 'Mánadagr', shortName: 'Mán', meaning: 'The moon’s day' },
  { name: 'Týsdagr', shortName: 'Týs', meaning: 'Týr’s day' },
  { name: 'Óðinsdagr', shortName: 'Óðn', meaning: 'Óðinn’s day' },
  { name: 'Þórsdagr', shortName: 'Þór', meaning: 'Þórr’s day' },
  { name: 'Frjádagr', shortName: 'Frj', meaning: 'Frigg’s day' },
  { name: 'Laugardagr', shortName: 'Lau', meaning: 'Washing day' },
];
