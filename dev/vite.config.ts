import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig} from 'vite';
import packageJson from '../package.json' with {type: 'json'};

// Libraries publish their browser builds as `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const PREVIEW_DIRECTORY = path.join(import.meta.dirname, 'preview');

export default defineConfig(({mode}) => ({
  root: PREVIEW_DIRECTORY,
  plugins: [react()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    __APP_VERSION__: JSON.stringify(packageJson.version),
    global: 'globalThis',
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    // Scanning both pages at every start finds each dependency, so none causes a reload later.
    entries: ['*.html'],
    force: true,
    rolldownOptions: {resolve: {extensions: EXTENSIONS}},
  },
  build: {
    emptyOutDir: true,
    // Only tests load the build, and their failures need readable stacks.
    minify: false,
    reportCompressedSize: false,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'device.html'].map(page => path.join(PREVIEW_DIRECTORY, page)),
    },
  },
}));
