/** Counts code points, so that a character outside the Basic Multilingual Plane counts once. */
export function countCodePoints(text) {
  return [...text].length;
}
