/** A seeded linear congruential generator, and sequential ids. */
export function createFakeRandom(seed = 1) {
  let state = seed;
  let idCount = 0;
  return {
    getRandomNumber() {
      state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
      return state / 2 ** 32;
    },
    createId() {
      idCount += 1;
      return `id-${seed}-${idCount}`;
    },
  };
}
