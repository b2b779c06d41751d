export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}
