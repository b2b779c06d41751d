export function createFakeHeading() {
  return {};
}
