export function CalendarExportRow() {
  return null;
}
