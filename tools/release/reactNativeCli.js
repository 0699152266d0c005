import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs the React Native CLI and returns its stdout. A failure throws with the command's output. */
export function runReactNative(commandArguments, environment = process.env) {
  try {
    return execFileSync('npx', ['--no', 'react-native', ...commandArguments], {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: environment,
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: 'pipe',
    });
  } catch (error) {
    // Codegen reports its errors on stdout, which error.message omits.
    throw new Error(`${error.message}${error.stdout ?? ''}`, { cause: error });
  }
}
