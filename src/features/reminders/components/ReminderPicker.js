export function ReminderPicker() {
  return null;
}
