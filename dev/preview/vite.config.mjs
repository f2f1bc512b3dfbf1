import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

import { scalePhotoPlugin } from './scalePhotoPlugin.mjs';

const PREVIEW_DIRECTORY = import.meta.dirname;
const REPOSITORY_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');
const PAGES = ['index.html', 'app.html'];
const SERVER_URL = process.env.PREVIEW_SERVER_URL ?? 'http://127.0.0.1:3000';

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
  plugins: [scalePhotoPlugin],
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
  build: {
    rolldownOptions: {
      input: PAGES.map((page) => path.join(PREVIEW_DIRECTORY, page)),
      moduleTypes: MODULE_TYPES,
      // A warning for each library file with 'use client' would bury a build error.
      checks: { moduleLevelDirective: false },
    },
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    // The app and its API share an origin here, so the server needs no CORS.
    proxy: { '/api': { target: SERVER_URL, rewrite: (url) => url.replace(/^\/api/, '') } },
  },
}));
