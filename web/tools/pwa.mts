import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
// A relative path: Vite leaves package imports in its config to Node, which cannot load TypeScript.
import { DARK_COLORS } from '../../contract/src/colors.ts';

/** Writes the web app manifest, and builds the service worker with the list of files to precache. */
export function createPwaPlugins(): Plugin[] {
  return VitePWA({
    strategies: 'injectManifest',
    srcDir: 'service-worker',
    filename: 'service-worker.ts',
    injectRegister: false,
    injectManifest: {
      rollupFormat: 'iife',
      globPatterns: ['**/*.{html,css,js,mjs,svg,woff2,wasm,icc,pfb,ttf}'],
      // Few browsers need this decoder. Like the CMaps, it is cached on first use.
      globIgnores: ['pdfjs/wasm/*_nowasm_fallback.js'],
    },
    manifest: {
      id: '/app/',
      name: 'Ripieno',
      short_name: 'Ripieno',
      description: 'Runs an orchestra, band or choir, and connects musicians.',
      start_url: '/app/',
      scope: '/app/',
      display: 'standalone',
      background_color: DARK_COLORS.ground,
      theme_color: DARK_COLORS.panel,
      icons: [
        { src: 'icons/icon-192.png', sizes: '192x192', type: 'image/png' },
        { src: 'icons/icon-512.png', sizes: '512x512', type: 'image/png' },
        { src: 'icons/maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
      ],
    },
  });
}
