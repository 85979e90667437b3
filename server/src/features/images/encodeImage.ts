import sharp, { type Metadata, type ResizeOptions } from 'sharp';

import { createFieldError, createTooLargeError } from '../../http/errors.js';
import type { ImageSize } from './schemas.js';

const MAX_MEGAPIXELS = 50;
/** For a file that libvips cannot decode in strips, which takes up to 8 bytes of memory a pixel. */
const MAX_UNSTREAMED_MEGAPIXELS = 13;
const JPEG_QUALITY = 82;
const ENCODE_TIMEOUT_SECONDS = 20;

const RESIZE_OPTIONS: Record<ImageSize, ResizeOptions> = {
  slide: { width: 1600, height: 1600, fit: 'inside', withoutEnlargement: true },
  thumbnail: { width: 320, height: 320, fit: 'cover', withoutEnlargement: true },
};

/** The first bytes, in hexadecimal, of a JPEG, a PNG and a WebP file. No other format reaches a decoder. */
const FILE_SIGNATURES = [/^ffd8ff/, /^89504e470d0a1a0a/, /^52494646.{8}57454250/];

// No image is decoded twice, so the cache of libvips would only hold memory.
sharp.cache(false);

/** Checks an upload and re-encodes it as two upright JPEGs without metadata. Throws a 400 or a 413 for a bad file. */
export async function encodeImage(content: Buffer): Promise<Record<ImageSize, Buffer>> {
  const firstBytes = content.toString('hex', 0, 12);
  if (!FILE_SIGNATURES.some((signature) => signature.test(firstBytes))) {
    throw createFieldError('file', 'This file isn’t a photo. Choose a JPEG, PNG or WebP image.');
  }

  // Only the header is read here, so an oversized image is refused without being decoded.
  assertPixelCountAllowed(await sharp(content, { limitInputPixels: false }).metadata().catch(throwDecodeError));

  const slide = await resizeToJpeg(content, 'slide').catch(throwDecodeError);
  return { slide, thumbnail: await resizeToJpeg(slide, 'thumbnail') };
}

function assertPixelCountAllowed({ width, height, format, isProgressive }: Metadata): void {
  const megapixels = (width * height) / 1_000_000;
  if (megapixels > MAX_MEGAPIXELS) {
    throw createTooLargeError(`This photo is over ${MAX_MEGAPIXELS} megapixels. Choose a smaller one.`);
  }
  if (megapixels > MAX_UNSTREAMED_MEGAPIXELS && (isProgressive || format === 'webp')) {
    throw createTooLargeError(
      `A WebP, progressive or interlaced photo can have up to ${MAX_UNSTREAMED_MEGAPIXELS} megapixels. Choose a smaller one, or save it as an ordinary JPEG.`,
    );
  }
}

function resizeToJpeg(content: Buffer, size: ImageSize): Promise<Buffer> {
  // The default, 'warning', also refuses the slightly non-standard JPEGs that some cameras write.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(RESIZE_OPTIONS[size])
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .timeout({ seconds: ENCODE_TIMEOUT_SECONDS })
    .toBuffer();
}

function throwDecodeError(): never {
  throw createFieldError('file', 'This photo is damaged and can’t be opened. Choose another one.');
}
