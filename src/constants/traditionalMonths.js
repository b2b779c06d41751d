// offsetDays counts from the first day of summer: this year's if it is 0 or more, else next year's.
// id is the name that observance rules use.
export const ICELANDIC_MONTHS = [
  { id: 'harpa', name: 'Harpa', offsetDays: 0 },
  { id: 'skerpla', name: 'Skerpla', offsetDays: 30 },
  { id: 'solmanudur', name: 'Sólmánuðr', offsetDays: 60 },
  { id: 'aukanaetur', name: 'Aukanætr', offsetDays: 90 },
  { id: 'sumarauki', name: 'Sumarauki', offsetDays: 94 },
  { id: 'heyannir', name: 'Heyannir', offsetDays: -270 },
  { id: 'tvimanudur', name: 'Tvímánuðr', offsetDays: -240 },
  { id: 'haustmanudur', name: 'Haustmánuðr', offsetDays: -210 },
  { id: 'gormanudur', name: 'Gormánuðr', offsetDays: -180 },
  { id: 'ylir', name: 'Ýlir', offsetDays: -150 },
  { id: 'morsugur', name: 'Mörsugr', offsetDays: -120 },
  { id: 'thorri', name: 'Þorri', offsetDays: -90 },
  { id: 'goa', name: 'Gói', offsetDays: -60 },
  { id: 'einmanudur', name: 'Einmánuðr', offsetDays: -30 },
];

export const ANGLO_SAXON_LEAP_MONTH = 'Þrilīþa';
export const ANGLO_SAXON_MONTHS = [
  'Æfterra Gēola',
  'Solmōnaþ',
  'Hrēþmōnaþ',
  'Ēosturmōnaþ',
  'Þrimilcemōnaþ',
  'Ærra Līþa',
  'Æfterra Līþa',
  ANGLO_SAXON_LEAP_MONTH,
  'Wēodmōnaþ',
  'Hāligmōnaþ',
  'Winterfylleþ',
  'Blōtmōnaþ',
  'Ærra Gēola',
];

export const COLIGNY_MONTHS = [
  'Samonios',
  'Dumannios',
  'Riuros',
  'Anagantios',
  'Ogronios',
  'Cutios',
  'Giamonios',
  'Simivisonnios',
  'Equos',
  'Elembivios',
  'Edrinios',
  'Cantlos',
  'Intercalary',
];
