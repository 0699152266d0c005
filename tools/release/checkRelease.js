import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { HOST, IS_HERMESC_AVAILABLE, compileBytecode } from './hermesCompiler';
import { PROJECT_DIRECTORY, runReactNative } from './reactNativeCli';
import { findDevelopmentSources, findUnlinkedPackages, getLinkedPackages } from './releaseRules';

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.generated/release');
const TARGET_BYTECODE_BYTES = 6_500_000;

const formatMegabytes = byteCount => `${(byteCount / 1_000_000).toFixed(2)} MB`;

function assertEmpty(names, description) {
  if (names.length > 0) {
    throw new Error(`${description}: ${names.join(', ')}`);
  }
}

function checkAutolinking(platform, cliConfig) {
  if (!cliConfig.project[platform]) {
    throw new Error(`react-native config found no project in ${platform}/`);
  }
  console.log(
    `${platform}: autolinking finds ${getLinkedPackages(cliConfig, platform).length} packages`,
  );
}

function checkCodegen(platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNative(['codegen', `--platform=${platform}`, `--outputPath=${outputPath}`]);
  console.log(`${platform}: codegen succeeds`);
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, 'index.bundle');
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode skip minification too, because hermesc optimizes the code.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform, 'assets')}`,
  ]);
  return bundlePath;
}

function checkBundleSources(platform, bundlePath, cliConfig) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertEmpty(
    findDevelopmentSources(sources, PROJECT_DIRECTORY),
    `The ${platform} bundle contains development files`,
  );
  assertEmpty(
    findUnlinkedPackages(sources, cliConfig, platform),
    `The ${platform} bundle imports native packages that are not linked on ${platform}`,
  );
  console.log(`${platform}: ${sources.length} bundled modules, none for development or unlinked`);
}

function checkBytecode(platform, bundlePath) {
  if (!IS_HERMESC_AVAILABLE) {
    console.log(`${platform}: bytecode not compiled, because hermesc has no ${HOST} binary`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  compileBytecode(bundlePath, bytecodePath);
  const size = formatMegabytes(statSync(bytecodePath).size);
  console.log(
    `${platform}: Hermes bytecode ${size} (target ${formatMegabytes(TARGET_BYTECODE_BYTES)})`,
  );
}

function checkRelease() {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const cliConfig = JSON.parse(runReactNative(['config']));

  for (const platform of PLATFORMS) {
    checkAutolinking(platform, cliConfig);
    checkCodegen(platform);
    const bundlePath = buildBundle(platform);
    checkBundleSources(platform, bundlePath, cliConfig);
    checkBytecode(platform, bundlePath);
  }
}

try {
  checkRelease();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
