import { writeFile } from 'node:fs/promises';

import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { ApiError } from '../../http/api-error.js';
import { limits } from '../../limits.js';
import { computeAmbientColor } from './ambient-color.js';
import { assertFileSize } from './file-size.js';
import type { MediaStore } from './media-store.js';

// libvips caches decoded input by path, and a song directory's cover can change between two imports.
sharp.cache(false);

const MAX_SIDE_PIXELS = 800;
const SUPPORTED_EXTENSIONS = new Set(['jpg', 'png', 'webp', 'avif', 'gif']);

interface StoredArtwork {
  artworkName: string;
  ambientColor: string;
}

function throwCorruptImageError(error: Error): never {
  throw new ApiError('artwork_corrupt', `The image is truncated or damaged: ${error.message.split('\n')[0]}`);
}

async function resizeImage(path: string): Promise<Buffer> {
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImageError);
  if (width * height > limits.artworkPixels) {
    const message = `The image is ${width}×${height}; the limit is ${limits.artworkPixels / 1_000_000} megapixels`;
    throw new ApiError('artwork_too_large', message, { maxPixels: limits.artworkPixels });
  }
  const sidePixels = Math.min(width, height, MAX_SIDE_PIXELS);
  return sharp(path, { failOn: 'error', autoOrient: true })
    .resize(sidePixels, sidePixels, { fit: 'cover' })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 86, mozjpeg: true })
    .toBuffer()
    .catch(throwCorruptImageError);
}

/** Stores the image at `sourcePath` as a square JPEG with no metadata. */
export async function storeArtwork(mediaStore: MediaStore, sourcePath: string): Promise<StoredArtwork> {
  await assertFileSize(sourcePath, limits.artworkBytes);
  const fileType = await fileTypeFromFile(sourcePath);
  if (!fileType || !SUPPORTED_EXTENSIONS.has(fileType.ext)) {
    const message = `The content is ${fileType?.mime ?? 'of no known type'}, not a JPEG, PNG, WebP, AVIF or GIF image`;
    throw new ApiError('artwork_unsupported', message);
  }
  const image = await resizeImage(sourcePath);
  return {
    ambientColor: await computeAmbientColor(image),
    artworkName: await mediaStore.storeFile('jpg', (path) => writeFile(path, image)),
  };
}
