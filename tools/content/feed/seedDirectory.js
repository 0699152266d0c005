import path from 'node:path';

/** The feed that is bundled with the app. */
export const SEED_DIRECTORY = path.join(__dirname, '../../../src/assets/seed');
