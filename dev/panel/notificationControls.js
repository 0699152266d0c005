export function createNotificationControls() {
  return [];
}
