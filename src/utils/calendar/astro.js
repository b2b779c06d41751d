export function computeAstroDates() {
  return [];
}
