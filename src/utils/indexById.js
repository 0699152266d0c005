/** Returns a Map from each `id` to its record. */
export function indexById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}
