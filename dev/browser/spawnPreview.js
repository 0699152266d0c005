import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SCRIPT_PATH = path.join(__dirname, '../server/startPreview.js');

/** Runs the `npm run dev` script on a free port and resolves to `{url, stop}`. */
export async function spawnPreview(extraArguments = []) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, '--port', '0', ...extraArguments],
    // Under NODE_ENV=test, the libraries' Babel plugins would build for Jest.
    { stdio: ['ignore', 'pipe', 'inherit'], env: { ...process.env, NODE_ENV: 'development' } },
  );

  for await (const line of createInterface({ input: child.stdout })) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return { url, stop: () => child.kill() };
    }
  }
  throw new Error('The preview exited before it printed its address');
}
