import { createRequire } from 'node:module';
import path from 'node:path';

import { openSync } from 'fontkit';

const require = createRequire(path.resolve('package.json'));

function readCodePoints(fontPath) {
  return new Set(openSync(require.resolve(fontPath)).characterSet);
}

const serifCodePoints = readCodePoints(
  '@expo-google-fonts/alegreya/400Regular/Alegreya_400Regular.ttf',
);
const sansCodePoints = readCodePoints(
  '@expo-google-fonts/alegreya-sans/400Regular/AlegreyaSans_400Regular.ttf',
);
const runeCodePoints = new Set([
  ...readCodePoints('./assets/fonts/NotoSansRunic-Regular.ttf'),
  ...readCodePoints('./assets/fonts/NotoSansOgham-Regular.ttf'),
]);

function isTextCodePoint(codePoint) {
  return serifCodePoints.has(codePoint) && sansCodePoints.has(codePoint);
}

/** Returns an error message for the first character that the bundled fonts lack, or undefined. */
export function findFontError(text, { shouldAllowRunes = false } = {}) {
  const missingCharacter = [...text].find((character) => {
    const codePoint = character.codePointAt(0);
    const isCovered =
      isTextCodePoint(codePoint) || (shouldAllowRunes && runeCodePoints.has(codePoint));
    return character !== '\n' && !isCovered;
  });
  return missingCharacter && `the bundled text fonts lack the character "${missingCharacter}"`;
}
