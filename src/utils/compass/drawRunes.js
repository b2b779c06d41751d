/**
 * Draws runeCount distinct runes uniformly from runes, as [{ runeId, isReversed }]. In a cast of
 * several, each rune that has a reversedReading is reversed half the time.
 */
export function drawRunes(runes, runeCount, getRandomNumber) {
  const remainingRunes = [...runes];
  return Array.from({ length: runeCount }, () => {
    const [rune] = remainingRunes.splice(Math.floor(getRandomNumber() * remainingRunes.length), 1);
    const isReversible = runeCount > 1 && Boolean(rune.reversedReading);
    return { runeId: rune.id, isReversed: isReversible && getRandomNumber() < 0.5 };
  });
}
