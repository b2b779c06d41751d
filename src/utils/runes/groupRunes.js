/** Returns [{ name, runes }] for runes in futhark order. */
export function groupRunes(runes) {
  const groupNames = [...new Set(runes.map((rune) => rune.group))];
  return groupNames.map((name) => ({ name, runes: runes.filter((rune) => rune.group === name) }));
}
