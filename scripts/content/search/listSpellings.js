/** Older English books write ð as th (Othin, Thrymskvitha), and the search normalises it to d. */
export function listSpellings(names) {
  return [...new Set(names.filter(Boolean).flatMap((name) => [name, name.replaceAll('ð', 'th')]))];
}
