import { chunk, groupBy, maxBy, sumBy } from 'es-toolkit';
import sharp from 'sharp';

const SAMPLE_SIDE_PIXELS = 32;

/** The chroma, plus 1 so that a grey image still has an average. */
function getWeight(pixel: number[]): number {
  return Math.max(...pixel) - Math.min(...pixel) + 1;
}

/** The order of the three channels identifies one sixth of the hue circle. */
function getHueSector([red = 0, green = 0, blue = 0]: number[]): string {
  return [red > green, green > blue, blue > red].join();
}

/** Averages the hue that contributes the most colour. The most frequent pixel is often black or white. */
export async function computeAmbientColor(image: Buffer): Promise<string> {
  const samples = await sharp(image).resize(SAMPLE_SIDE_PIXELS).toColorspace('srgb').raw().toBuffer();
  const sectors = Object.values(groupBy(chunk([...samples], 3), getHueSector));
  const pixels = maxBy(sectors, (sector) => sumBy(sector, getWeight)) ?? [];
  const channels = [0, 1, 2].map((channel) =>
    Math.round(sumBy(pixels, (pixel) => (pixel[channel] ?? 0) * getWeight(pixel)) / sumBy(pixels, getWeight)),
  );
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}
