import { execFileSync } from 'node:child_process';
import path from 'node:path';

// The hosts for which hermes-compiler ships a binary, at the paths that Gradle and Xcode use.
const HERMESC_PATH_BY_HOST = {
  'darwin-arm64': 'hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermesc/osx-bin/hermesc',
  'linux-x64': 'hermesc/linux64-bin/hermesc',
};

export const HOST = `${process.platform}-${process.arch}`;

export const IS_HERMESC_AVAILABLE = HOST in HERMESC_PATH_BY_HOST;

/** Compiles with the flags of a release build, which moves debug information to a source map. */
export function compileBytecode(bundlePath, bytecodePath) {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(packageDirectory, HERMESC_PATH_BY_HOST[HOST]);
  const flags = ['-O', '-w', '-emit-binary', '-output-source-map'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
}
