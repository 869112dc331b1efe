import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { normalizePath, type Plugin } from 'vite';

const require = createRequire(import.meta.url);
const APP = join(import.meta.dirname, '../../app');
const ICON_FONT =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const ALL_GLYPHS =
  require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json') as Record<
    string,
    number
  >;

const TEXT_FAMILIES = ['SourceSans3-Regular', 'SourceSans3-Semibold'];
const ALPHABETS = [
  // Western European letters, punctuation, the euro and the accidentals.
  { eager: true, unicodeRange: 'U+20-7E,U+A0-FF,U+152-153,U+2009-203A,U+20AC,U+266D-266F' },
  // The rest of Latin, for names such as Dvořák.
  { eager: false, unicodeRange: 'U+100-151,U+154-24F,U+300-36F,U+1E00-1EFF' },
  // Greek and Cyrillic.
  { eager: false, unicodeRange: 'U+370-52F' },
];

interface Face {
  family: string;
  file: string;
  eager: boolean;
  display: 'block' | 'swap';
  unicodeRange?: string;
}

function codePointsIn(unicodeRange: string): number[] {
  return unicodeRange.split(',').flatMap(range => {
    const [first = 0, last = first] = range
      .slice(2)
      .split('-')
      .map(hex => parseInt(hex, 16));
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
  });
}

/** Every icon whose name stands in quotes somewhere in the app's source. */
async function glyphsInUse(): Promise<Record<string, number>> {
  const files = (await readdir(APP, { recursive: true })).filter(file =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  const sources = await Promise.all(files.map(file => readFile(join(APP, file), 'utf8')));
  const quoted = new Set(sources.join().match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(ALL_GLYPHS).filter(([name]) => quoted.has(name)));
}

/** The path of a WOFF2 file with only these characters. It is kept for later builds. */
async function subset(cacheDir: string, fontPath: string, codePoints: number[]): Promise<string> {
  const font = await readFile(fontPath);
  const text = String.fromCodePoint(...codePoints);
  const folder = join(
    cacheDir,
    'fonts',
    createHash('sha256').update(font).update(text).digest('hex'),
  );
  const file = join(folder, `${basename(fontPath, '.ttf')}.woff2`);
  if (!existsSync(file)) {
    await mkdir(folder, { recursive: true });
    await writeFile(
      file,
      await subsetFont(font, text, {
        targetFormat: 'woff2',
        noHinting: true,
        keepFeatures: ['kern', 'liga', 'ccmp', 'mark'],
      }),
    );
  }
  return file;
}

async function textFaces(cacheDir: string): Promise<Face[]> {
  const faces: Face[] = [];
  for (const family of TEXT_FAMILIES) {
    for (const alphabet of ALPHABETS) {
      const whole = join(APP, 'assets/fonts', `${family}.ttf`);
      const file = await subset(cacheDir, whole, codePointsIn(alphabet.unicodeRange));
      faces.push({ family, file, display: 'swap', ...alphabet });
    }
  }
  return faces;
}

async function describeFonts(cacheDir: string, isBuild: boolean): Promise<string> {
  // The dev server has every icon, so that a new one shows without a restart.
  const glyphs = isBuild ? await glyphsInUse() : ALL_GLYPHS;
  const icons = isBuild ? await subset(cacheDir, ICON_FONT, Object.values(glyphs)) : ICON_FONT;
  const faces: Face[] = [
    { family: 'MaterialDesignIcons', file: icons, eager: true, display: 'block' },
    ...(await textFaces(cacheDir)),
  ];

  const lines = faces.map(
    ({ file, ...face }, index) => `
      import url${index} from ${JSON.stringify(`${normalizePath(file)}?url`)};
      faces.push({ ...${JSON.stringify(face)}, url: url${index} });`,
  );
  return `export const faces = [], glyphs = ${JSON.stringify(glyphs)};${lines.join('')}`;
}

/** Provides `virtual:fonts`: the text font cut up by alphabet, and the icons that the app uses. */
export function fonts(): Plugin {
  return {
    name: 'ripieno:fonts',
    resolveId: { filter: { id: /^virtual:fonts$/ }, handler: id => `\0${id}` },
    load: {
      filter: { id: /virtual:fonts$/ },
      handler() {
        const { cacheDir, command } = this.environment.config;
        return describeFonts(cacheDir, command === 'build');
      },
    },
    // For the pages that the server draws itself, such as the one behind an email's buttons.
    async generateBundle() {
      const rules = (await textFaces(this.environment.config.cacheDir)).map(async face => {
        const asset = this.emitFile({
          type: 'asset',
          name: basename(face.file),
          source: await readFile(face.file),
        });
        const weight = face.family.endsWith('Semibold') ? '600 700' : '400';
        return `@font-face { font-family: 'Source Sans 3'; font-weight: ${weight}; font-display: swap;
  src: url(${this.getFileName(asset)}); unicode-range: ${face.unicodeRange}; }\n`;
      });
      this.emitFile({
        type: 'asset',
        fileName: 'fonts.css',
        source: (await Promise.all(rules)).join(''),
      });
    },
  };
}
