import { readFileSync } from 'node:fs';
import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';
import { precompressed } from './web/plugins/precompressed.mjs';
import { serviceWorker } from './web/plugins/serviceWorker.mjs';
import { usedIcons } from './web/plugins/usedIcons.mjs';

const here = (...parts) => path.join(import.meta.dirname, ...parts);

const SOURCES = [
  'components',
  'constants',
  'context',
  'device',
  'hooks',
  'service',
  'utils',
];

const PACKAGES_WITH_JSX =
  /node_modules\/react-native-(super-grid|ratings|image-viewing)\//;

// React Native code keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, file) {
    const isOurs = file.startsWith(here()) && !file.includes('node_modules');
    if (file.endsWith('.js') && (isOurs || PACKAGES_WITH_JSX.test(file))) {
      return transformWithOxc(code, file, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      });
    }
  },
};

// Libraries load their icons with Metro's require('./icon.png').
const requiredPictures = {
  name: 'required-pictures',
  transform(code, file) {
    if (file.includes('node_modules/react-native-') && code.includes('.png')) {
      return code.replace(/require\(['"](\.[^'"]+\.png)['"]\)/g, (_, name) => {
        const picture = path.join(path.dirname(file), name);
        return `"data:image/png;base64,${readFileSync(picture, 'base64')}"`;
      });
    }
  },
};

export default defineConfig({
  root: here('web'),
  base: '/app/',
  plugins: [
    jsxInJs,
    requiredPictures,
    usedIcons(SOURCES.map(folder => here(folder))),
    serviceWorker(here('web/serviceWorker.js')),
    precompressed,
  ],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: ['.web.js', '.mjs', '.js', '.json'],
    alias: [
      { find: /^react-native$/, replacement: here('web/reactNative.js') },
      { find: /^lodash$/, replacement: here('web/lodash.js') },
      // The ES module builds of these two mix in require().
      {
        find: /^react-native-(alert-notification|element-dropdown)$/,
        replacement: 'react-native-$1/lib/commonjs/index.js',
      },
    ],
  },
  build: {
    outDir: here('../dist/app'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      // 'use client' means nothing outside server rendering.
      onwarn(warning, warn) {
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') {
          warn(warning);
        }
      },
    },
  },
});
