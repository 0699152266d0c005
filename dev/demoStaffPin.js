/** The staff PIN of the preview's sample feed. No release contains it. */
export const DEMO_STAFF_PIN = '2468';
