import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

/** Libraries ship `.web` variants of their modules. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const rolldownOptions = {
  // react-native-toast-message publishes JSX in .js files.
  moduleTypes: {'.js': 'jsx' as const},
  // The icon package requires expo-font only inside an Expo runtime.
  external: ['expo-font'],
};

function createOfflinePlugin() {
  return VitePWA({
    injectRegister: 'script-defer',
    manifest: {
      name: 'Lastspan',
      short_name: 'Lastspan',
      theme_color: '#2563EB',
      background_color: '#2563EB',
      icons: [
        {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
        {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
        {
          src: 'icon-512.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    workbox: {
      clientsClaim: true,
      globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
      maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
      runtimeCaching: [
        {urlPattern: /\/app\/settings\.json$/, handler: 'StaleWhileRevalidate'},
      ],
    },
  });
}

export default defineConfig(({mode}) => ({
  root: 'web',
  base: '/app/',
  publicDir: fileURLToPath(new URL('web/public', import.meta.url)),
  plugins: [react(), createOfflinePlugin()],
  // React Native libraries expect these globals.
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {
    rolldownOptions: {...rolldownOptions, resolve: {extensions}},
  },
  build: {
    rolldownOptions,
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
}));
