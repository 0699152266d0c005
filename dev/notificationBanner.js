export function showDueNotifications() {}
