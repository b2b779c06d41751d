export function createBrowserNotifications() {
  return {};
}
