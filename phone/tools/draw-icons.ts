// Renders the mark into both native projects and the web client. The results are committed.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { DARK } from '../../app/theme/palettes.ts';
import { drawMark } from './mark.ts';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const SPLASH_FOLDER = 'build/splash';

const COLOURED = { players: DARK.accent, conductor: DARK.ink };
const WHITE = { players: DARK.ink, conductor: DARK.ink };

const render = (svg: string, pixels: number): Sharp => sharp(Buffer.from(svg)).resize(pixels);

async function save(picture: Sharp, file: string): Promise<void> {
  mkdirSync(path.dirname(file), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(file);
}

async function drawAndroidIcons(): Promise<void> {
  const icons = [
    ['mipmap', 'ic_launcher', 48, { ...COLOURED, share: 0.74, ground: DARK.panel, corner: 20 }],
    // A launcher may mask all of an adaptive icon but a circle of 66 dp.
    ['mipmap', 'ic_launcher_foreground', 108, { ...COLOURED, share: 0.48 }],
    ['drawable', 'ic_notification', 24, { ...WHITE, share: 0.96 }],
  ] as const;
  for (const [kind, name, size, look] of icons) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      const file = `${ANDROID_RESOURCES}/${kind}-${density}/${name}.png`;
      await save(render(drawMark(look), size * scale), file);
    }
  }
}

async function drawIosIcon(): Promise<void> {
  const icon = render(drawMark({ ...COLOURED, share: 0.74, ground: DARK.panel }), 1024);
  // The App Store refuses an icon with an alpha channel.
  await save(icon.removeAlpha(), 'ios/Ripieno/Images.xcassets/AppIcon.appiconset/icon.png');
}

async function drawWebIcons(): Promise<void> {
  const opaque = { ...COLOURED, ground: DARK.panel };
  const icons = [
    ['icon', 192, { ...opaque, share: 0.74, corner: 20 }],
    ['icon', 512, { ...opaque, share: 0.74, corner: 20 }],
    // A launcher may mask all but a circle of 80% of the width.
    ['maskable', 512, { ...opaque, share: 0.62 }],
    ['apple-touch', 180, { ...opaque, share: 0.74 }],
    ['badge', 96, { ...WHITE, share: 0.96 }],
  ] as const;
  for (const [name, size, style] of icons) {
    await save(render(drawMark(style), size), `web/public/icons/${name}-${size}.png`);
  }
}

function drawSplash(): void {
  const logo = `${SPLASH_FOLDER}/logo.svg`;
  mkdirSync(SPLASH_FOLDER, { recursive: true });
  writeFileSync(logo, drawMark({ ...COLOURED, share: 1 }));
  const options = [
    '--platforms=android,ios',
    `--background=${DARK.ground}`,
    '--logo-width=128',
    `--assets-output=${SPLASH_FOLDER}`,
  ];
  execFileSync('npx', ['react-native-bootsplash', 'generate', logo, ...options], {
    stdio: 'inherit',
  });
}

void drawAndroidIcons().then(drawIosIcon).then(drawWebIcons).then(drawSplash);
