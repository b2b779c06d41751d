import { ELDER_FUTHARK } from '../../constants/elderFuthark.js';
import { hashText } from '../text/hashText.js';

/** localDate is "YYYY-MM-DD". Returns an index into ELDER_FUTHARK. */
export function getDailyRuneIndex(localDate) {
  return hashText(localDate) % ELDER_FUTHARK.length;
}
