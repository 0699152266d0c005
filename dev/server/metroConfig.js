import path from 'node:path';
import { getDefaultConfig, mergeConfig } from '@react-native/metro-config';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Bundles for the browser. The only substitution is the renderer, react-native-web. */
export function createMetroConfig(port) {
  return mergeConfig(getDefaultConfig(PROJECT_ROOT), {
    reporter: { update() {} },
    server: { port },
    watchFolders: [PROJECT_ROOT],
    resolver: {
      platforms: ['web'],
      blockList: [/\/\.generated\//],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: ['browser'],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  });
}
