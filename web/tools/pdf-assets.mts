import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, posix } from 'node:path';
import { normalizePath, type Plugin } from 'vite';

const MODULE = 'virtual:pdf-assets';
const PACKAGE = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const FOLDERS = ['wasm', 'standard_fonts', 'cmaps', 'iccs'];

/** Serves what pdf.js fetches by name when a PDF needs it. Without them, scans are blank pages. */
export function pdfAssets(): Plugin {
  return {
    name: 'ripieno:pdf-assets',
    resolveId: { filter: { id: new RegExp(`^${MODULE}$`) }, handler: () => `\0${MODULE}` },
    load: {
      filter: { id: new RegExp(`${MODULE}$`) },
      handler() {
        const { base, command } = this.environment.config;
        const folder = command === 'build' ? 'pdfjs' : `@fs/${normalizePath(PACKAGE)}`;
        return `export default location.origin + ${JSON.stringify(posix.join(base, folder, '/'))};`;
      },
    },
    async generateBundle() {
      for (const folder of FOLDERS) {
        for (const name of await readdir(join(PACKAGE, folder))) {
          const source = await readFile(join(PACKAGE, folder, name));
          this.emitFile({ type: 'asset', fileName: `pdfjs/${folder}/${name}`, source });
        }
      }
    },
  };
}
