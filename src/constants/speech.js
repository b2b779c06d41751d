// Android silently drops an utterance of more than 4,000 characters.
export const MAX_UTTERANCE_LENGTH = 3000;

// An engine that is still starting reports no voices, and a broken one may never answer.
export const VOICE_LISTING_ATTEMPT_COUNT = 3;
export const VOICE_LISTING_RETRY_DELAY_MS = 400;
export const VOICE_LISTING_TIMEOUT_MS = 4000;

export const SPEECH_UNAVAILABLE_MESSAGE = 'Speech not available on this device';

// Names whose usual English pronunciation does not follow from the respelling rules.
export const SPOKEN_NAMES = {
  Óðinn: 'Odin',
  Æsir: 'Eye-seer',
  Ásynjur: 'Owsin-yur',
  Ásgarðr: 'Asgard',
  Miðgarðr: 'Midgard',
  Útgarðr: 'Utgard',
  Valhöll: 'Valhalla',
  Baldr: 'Balder',
  Njörðr: 'Nyord',
  Höðr: 'Hod',
  Iðunn: 'Idoon',
  Freyr: 'Frayr',
  Freyja: 'Fraya',
  Týr: 'Teer',
  Ægir: 'Eye-geer',
  Sigurðr: 'Sigurd',
  Guðrún: 'Goodroon',
  Eiríkr: 'Erik',
  Leifr: 'Layf',
  Yggdrasil: 'Igdrasil',
  Einherjar: 'Ayn-heryar',
  Ymir: 'Eemir',
  seiðr: 'sayther',
};

// Applied in order to any other word that looks like Old Norse or Old English.
export const RESPELLING_RULES = [
  [/([^aeiouyáéíóúýæøöœ])r$/, '$1'],
  [/(n|l)\1$/, '$1'],
  [/þ|ð/g, 'th'],
  [/y?j/g, 'y'],
  [/^h(?=[lnrv])/, ''],
  [/í|ý/g, 'ee'],
  [/ú/g, 'oo'],
  [/æ/g, 'a'],
];
