export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    get isActive() {
      return activeTags.size > 0;
    },
    activate: async (tag) => void activeTags.add(tag),
    deactivate: async (tag) => void activeTags.delete(tag),
  };
}
