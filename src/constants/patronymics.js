export const MAX_NAME_LETTER_COUNT = 30;

export const PARENT_TYPE_LABELS = { father: 'Father', mother: 'Mother' };
export const CHILD_TYPE_LABELS = { son: 'Son', daughter: 'Daughter' };
export const CHILD_SUFFIXES = { son: 'son', daughter: 'dóttir' };

// The category of the name entries that suit each role.
export const NAME_CATEGORIES = {
  father: 'male',
  son: 'male',
  mother: 'female',
  daughter: 'female',
};

// Genitives that no ending predicts, by lower-case name.
export const IRREGULAR_GENITIVES = {
  father: {
    auðun: 'Auðunar',
    auðunn: 'Auðunar',
    audun: 'Audunar',
    baldr: 'Baldrs',
    baldur: 'Baldurs',
    bárðr: 'Bárðar',
    börkr: 'Barkar',
    bróðir: 'Bróður',
    gissur: 'Gissurar',
    gizur: 'Gizurar',
    gizurr: 'Gizurar',
    haakon: 'Haakonar',
    hafr: 'Hafrs',
    hakon: 'Hakonar',
    hákon: 'Hákonar',
    håkon: 'Håkonar',
    halfdan: 'Halfdanar',
    hálfdan: 'Hálfdanar',
    hjörtr: 'Hjartar',
    höðr: 'Haðar',
    már: 'Más',
    njord: 'Njardar',
    örn: 'Arnar',
    össur: 'Össurar',
    ósvífr: 'Ósvífrs',
    özurr: 'Özurar',
    pétr: 'Pétrs',
    pétur: 'Péturs',
    randvér: 'Randvés',
    skjöldr: 'Skjaldar',
    sturla: 'Sturlu',
    thord: 'Thordar',
    ullr: 'Ullar',
    þórðr: 'Þórðar',
    þormóðr: 'Þormóðar',
    þrándr: 'Þrándar',
  },
  mother: {
    ellisif: 'Ellisifjar',
    freya: 'Freyju',
    frigg: 'Friggjar',
    hel: 'Heljar',
    saga: 'Sögu',
    sif: 'Sifjar',
    skadi: 'Skada',
    skaði: 'Skaða',
    svala: 'Svölu',
    vala: 'Völu',
    þyri: 'Þyri',
  },
};

export const IRREGULAR_EXPLANATION = 'This name has a form that its ending alone does not predict.';

// Modern Icelandic writes Old Norse -r as -ur. The pattern excludes names such as Arthur.
export const ICELANDIC_ENDING =
  /([áéíóúýþðæö].*[^aeiouy]|[þð]|[aeiu][lnr]d|all|est|eit|[aiou]l?f|^unn|dag|orm|odd)ur$/i;

// In both lists, the first rule whose pattern matches gives the genitive.
const FATHER_RULES = [
  {
    pattern: /(bj)[öøo]rn$/i,
    replacement: '$1arnar',
    explanation: 'Björn, “bear”, changes its vowel and becomes bjarnar.',
  },
  {
    pattern: /^(h|m|nj)ör([ðd])r$/i,
    replacement: '$1ar$2ar',
    explanation: 'The ö turns back into a, and the ending is -ar.',
  },
  {
    pattern: /((?:un|vin|ur|rö|fre|vi|a)[ðd])r$|(mund|eyvind|sigur[ðd])$/i,
    replacement: '$1$2ar',
    explanation: 'Names with this ending take -ar, not -s.',
  },
  {
    pattern: /(skegg)i$/i,
    replacement: '$1ja',
    explanation: 'The final -i becomes -a, with a j before it.',
  },
  {
    pattern: /([^aeo]i)r$/i,
    replacement: '$1s',
    explanation: 'A name in -ir ends in -is instead.',
  },
  {
    pattern: /([^ae])i$/i,
    replacement: '$1a',
    explanation: 'A man’s name in -i ends in -a instead, and takes no s.',
  },
  {
    // One plain vowel marks an English name such as Bill or Glenn, whose double letter is not an ending.
    // The negative lookahead excludes -finn (Old Norse -finnr), whose nn belongs to the stem.
    pattern: /^(?!.*finn$)(?=.*[^ -~]|(?:qu|[^aeiouyq])*[aeiouy].*[aeiouy])(.*([lnr]))\2$/i,
    replacement: '$1s',
    explanation: 'The last of the doubled letters is only an ending, so -s replaces it.',
  },
  {
    pattern: /s+$/i,
    replacement: 's',
    explanation: 'The name already ends in s, and one is enough.',
  },
  {
    pattern: /([b-df-hj-np-tv-xzþð]|ý|ey|^ty|æ)r$/i,
    replacement: '$1s',
    explanation: 'The final -r is only an ending, so -s replaces it.',
  },
];

const MOTHER_RULES = [
  {
    pattern: /(^|[^aeiou])a(nn|ll|tl|gn|rn|ld|lk|fn)a$/i,
    replacement: '$1ö$2u',
    explanation: 'The final -a becomes -u, which turns the a before it into ö.',
  },
  {
    pattern: /(.)a$/i,
    replacement: '$1u',
    explanation: 'A woman’s name in -a ends in -u instead.',
  },
  {
    pattern: /(ey|ný|[gd]ny)$/i,
    replacement: '$1jar',
    explanation: 'A woman’s name in -ey or -ný adds -jar.',
  },
  {
    pattern: /(?:ö|(bj|v)[øo](?=rg?$))([b-df-hj-np-tv-xzþð]+)$/i,
    replacement: '$1a$2ar',
    explanation: 'The ö turns back into a, and the ending is -ar.',
  },
  {
    pattern: /([ðdnf])r$/i,
    replacement: '$1ar',
    explanation: 'The final -r is only an ending, so -ar replaces it.',
  },
  {
    pattern: /([b-df-hj-np-tv-xzþð]|vé)$/i,
    replacement: '$1ar',
    explanation: 'Most women’s names that do not end in -a add -ar.',
  },
];

// They apply to either parent when no Old Norse rule does.
const FALLBACK_RULES = [
  {
    // A vowel must remain, or Leo would become "Ls".
    pattern: /([aeiouyà-ÿ].*[^aeou]|.[iy])[aeou]+$/i,
    replacement: '$1s',
    explanation: 'No usual Old Norse ending fits, so Runestead drops the last vowel and adds -s.',
  },
  { pattern: /$/, replacement: 's', explanation: 'The name simply adds -s.' },
];

export const GENITIVE_RULES = {
  father: [...FATHER_RULES, ...FALLBACK_RULES],
  mother: [...MOTHER_RULES, ...FALLBACK_RULES],
};
