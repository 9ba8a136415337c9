import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '..');
const PREVIEW_ROOT = path.join(PROJECT_ROOT, 'dev/preview');

/** `.web.*` comes first for the libraries' own web builds; the app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const ANIMATED_MODULES =
  /(src\/(app|components)\/|node_modules\/react-native-(reanimated|worklets|gesture-handler)\/).*\.[jt]sx?$/;

const WORKLET_CODE =
  /['"]worklet['"]|use(Animated\w+|DerivedValue|\w+Gesture)\(/;

/** Reanimated finds an animation's dependencies through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: ANIMATED_MODULES, code: WORKLET_CODE },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: PREVIEW_ROOT,
  plugins: [workletsPlugin],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: {
      'react-native/Libraries/Image/AssetRegistry':
        'react-native-web/dist/modules/AssetRegistry',
      'react-native': 'react-native-web',
    },
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
  build: {
    outDir: path.join(PROJECT_ROOT, 'dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(name =>
        path.join(PREVIEW_ROOT, name),
      ),
      moduleTypes: { '.js': 'jsx' },
    },
  },
}));
