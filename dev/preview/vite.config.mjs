import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

const PREVIEW_DIRECTORY = import.meta.dirname;
const REPOSITORY_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');

// React Native libraries keep their browser code in `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// With `module` first, moment and its locale files would load two copies of moment.
const MAIN_FIELDS = ['browser', 'module', 'main'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: PREVIEW_DIRECTORY,
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  clearScreen: false,
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  oxc: { jsx: { runtime: 'automatic', importSource: 'nativewind' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
    mainFields: MAIN_FIELDS,
  },
  css: {
    postcss: { plugins: [tailwindcss(path.join(REPOSITORY_DIRECTORY, 'tailwind.config.js'))] },
  },
  optimizeDeps: {
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS, mainFields: MAIN_FIELDS },
    },
  },
  build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
  server: { host: '127.0.0.1', strictPort: true },
}));
