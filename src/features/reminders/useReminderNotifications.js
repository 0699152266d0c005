export function useReminderNotifications() {}
