import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function writeEncoded(path: string): Promise<void> {
  const plain = await readFile(path);
  for (const [suffix, encode] of Object.entries(ENCODERS)) {
    await writeFile(`${path}.${suffix}`, await encode(plain));
  }
}

/** Writes `.br` and `.gz` beside each text file, so that the server compresses none of them. */
export function precompress(): Plugin {
  return {
    name: 'ripieno:precompress',
    async writeBundle({ dir = '' }, bundle) {
      const names = Object.keys(bundle).filter(name =>
        /\.(m?js|css|html|svg|json|wasm)$/.test(name),
      );
      await Promise.all(names.map(name => writeEncoded(join(dir, name))));
    },
  };
}
