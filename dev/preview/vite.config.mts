import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const serverUrl = `http://localhost:${process.env.PORT ?? 3000}`;

// The .web extensions select the libraries' own browser files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// react-native-qrcode-svg publishes JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  plugins: [
    babel({
      include: [
        `${fileURLToPath(new URL('../../src', import.meta.url))}/{components,hooks,navigation,screens}/**/*.{ts,tsx}`,
        /node_modules\/(react-native-zoom-toolkit|@gorhom\/bottom-sheet)\/.*\.js$/,
      ],
      babelConfig: {
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      },
    }),
    react(),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    entries: ['app.html'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: fileURLToPath(new URL('app.html', import.meta.url)), moduleTypes },
  },
  clearScreen: false,
  server: {
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    // The server has no CORS support, because phones need none.
    proxy: {
      '/api': { target: serverUrl, rewrite: path => path.replace(/^\/api/, '') },
      '/socket.io': { target: serverUrl, ws: true },
    },
  },
}));
