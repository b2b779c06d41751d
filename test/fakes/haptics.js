export function createFakeHaptics() {
  return { playTick: jest.fn(async () => {}), playImpact: jest.fn(async () => {}) };
}
