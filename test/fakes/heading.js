export const FACE_UP = { x: 0, y: 0, z: 1 };

/** Emits a sample only when the test calls emitSample. */
export function createFakeHeading({ isAvailable = async () => true } = {}) {
  const listeners = new Set();
  return {
    isAvailable,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getListenerCount: () => listeners.size,
    emitSample(magneticField, upVector = FACE_UP) {
      listeners.forEach((listener) => listener({ magneticField, upVector }));
    },
  };
}

/** The field that a phone lying face up measures when its top edge points to heading. */
export function buildFlatField(heading) {
  const radians = (heading * Math.PI) / 180;
  return { x: -20 * Math.sin(radians), y: 20 * Math.cos(radians), z: -40 };
}
