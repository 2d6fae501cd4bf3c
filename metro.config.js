const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');

const projectRoot = escapeRegExp(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // These directories hold no app modules. Skipping them shortens start-up and saves file watchers.
    blockList: [
      new RegExp(`^${projectRoot}/(\\.cache|\\.data|bench|build|screenshots|server|test-results)(/|$)`),
      /\/node_modules\/(@[^/]+\/)?[^@/][^/]*\/(android|apple|cpp|ios|macos|windows|React|ReactAndroid|ReactCommon)(\/|$)/,
    ],
  },
  // The default is an absolute path, which would give each checkout its own transform cache.
  transformer: { asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire' },
});
