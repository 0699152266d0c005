import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs the tool in its own process, as `npm run content` does. */
export function runCommand(args, environment) {
  return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'tools/content/cli.js', ...args], {
    cwd: path.join(__dirname, '../../..'),
    env: { ...process.env, STAFF_PIN: '', ...environment },
    encoding: 'utf8',
  });
}
