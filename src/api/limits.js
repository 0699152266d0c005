const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Enforced by both the app and the content tool. */
export const LIMITS = {
  eventCount: 20_000,
  placeCount: 2_000,
  stationCount: 500,
  manifestFileCount: 1_000,
  dayCount: 120,
  fileBytes: 8 * BYTES_PER_MEGABYTE,
  totalBytes: 64 * BYTES_PER_MEGABYTE,
  sitePlanPixels: 4096,
};

/** Throws if `value` is above `LIMITS[limitName]`. `subject` names what was measured. */
export function assertWithinLimit(limitName, value, subject) {
  if (value > LIMITS[limitName]) {
    throw new Error(`${subject}: ${limitName} is ${value}, the limit is ${LIMITS[limitName]}`);
  }
}
