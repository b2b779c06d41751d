export function createBrowserHeading() {
  return {};
}
