import { getDailyRuneIndex } from './getDailyRuneIndex.js';
import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';

export function getDailyRune(localDate) {
  return ELDER_FUTHARK[getDailyRuneIndex(localDate)];
}
