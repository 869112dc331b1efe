import pLimit from 'p-limit';
import type { Metadata, Sharp } from 'sharp';
import { Refusal } from '../platform/refusal.ts';

const MEGAPIXEL = 1_000_000;
/** A plain JPEG is shrunk while it is read, so the largest phone cameras cost little. */
const PLAIN_JPEG_MEGAPIXELS = 210;
const MEGAPIXELS = 40;
const KEPT_PHOTO_PIXELS = 16 * MEGAPIXEL;
const THUMBNAIL_SIDE = 640;
const TIME_LIMIT = { seconds: 30 };

export interface CleanPicture {
  content: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

function encoded(picture: Sharp, { format, autoOrient, isPalette }: Metadata): Sharp {
  if (format === 'png') return picture.png({ palette: isPalette, effort: 1 });
  if (format === 'tiff') return picture.tiff({ compression: 'deflate' });
  if (format === 'gif') return picture.gif({ effort: 1 });
  if (format === 'webp') return picture.webp({ quality: 90, effort: 2 });
  if (format === 'heif') return picture.avif({ quality: 70, effort: 0 });
  const scale = Math.sqrt(KEPT_PHOTO_PIXELS / (autoOrient.width * autoOrient.height));
  if (scale < 1) picture.resize(Math.round(autoOrient.width * scale));
  return picture.jpeg({ quality: 90, optimiseCoding: false });
}

async function reencodeImage(path: string, name: string): Promise<CleanPicture> {
  // On first use: a server that sees no pictures never pays for the library.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const facts = await sharp(path, { limitInputPixels: false }).metadata();
    const { width, height, pages = 1 } = facts;
    const isPlainJpeg = facts.format === 'jpeg' && !facts.isProgressive;
    const megapixels = isPlainJpeg ? PLAIN_JPEG_MEGAPIXELS : MEGAPIXELS;
    if (width * height * pages > megapixels * MEGAPIXEL)
      throw new Refusal('picture_too_large', { name, megapixels });

    // Cameras write small faults that every viewer overlooks, so only errors count.
    const source = sharp(path, { failOn: 'error', animated: pages > 1, autoOrient: pages === 1 });
    const { data, info } = await encoded(source, facts)
      .timeout(TIME_LIMIT)
      .toBuffer({ resolveWithObject: true });
    const thumbnail = await sharp(data)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ effort: 2 })
      .toBuffer();
    return { content: data, thumbnail, width: info.width, height: info.pageHeight ?? info.height };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('picture_unreadable', { name });
  }
}

const runSerially = pLimit(1);

/**
 * Re-encodes the image at `path` upright and in its own format, which strips all metadata.
 * Calls run one at a time to bound memory.
 */
export function cleanPicture(path: string, name: string): Promise<CleanPicture> {
  return runSerially(() => reencodeImage(path, name));
}
