import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';

// UI libraries ship their browser builds as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated needs its Babel plugin in the app's source and in libraries that define worklets. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.(js|tsx?)$/, code: /from ['"]react-native-reanimated['"]|['"]worklet['"]/ },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
} satisfies Plugin;

/** Serves the app through react-native-web, and forwards `/api` to `apiUrl`. */
export function createViteConfig(apiUrl?: string): InlineConfig {
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../../node_modules/.vite/preview', import.meta.url)),
    // pdf.js fetches its image decoders from here.
    publicDir: '../../node_modules/pdfjs-dist/wasm',
    appType: 'mpa',
    logLevel: 'error',
    plugins: [workletsPlugin],
    define: { __DEV__: 'false', global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
      // Without `jsnext:main`, which would load a second moment that lacks the Spanish locale.
      mainFields: ['browser', 'module'],
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [workletsPlugin] },
    },
    server: {
      host: '127.0.0.1',
      proxy: { '/api/': { target: apiUrl, rewrite: (path) => path.replace('/api', '') } },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      rolldownOptions: { input: fileURLToPath(new URL('phone.html', import.meta.url)) },
    },
  };
}
