// Renders the app's icons from assets/images/lark.svg.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const IMAGE_DIRECTORY = new URL('../../assets/images/', import.meta.url);
const ACCENT_FILL = '#D03126';
const TRANSPARENT = '#00000000';

const icons = [
  { fileName: 'icon.png', size: 1024, markSize: 940, background: ACCENT_FILL },
  // Android masks an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, markSize: 620, background: TRANSPARENT },
  { fileName: 'splash-icon.png', size: 1024, markSize: 760, background: TRANSPARENT },
  { fileName: 'favicon.png', size: 96, markSize: 96, background: ACCENT_FILL },
];

function getImagePath(fileName: string): string {
  return fileURLToPath(new URL(fileName, IMAGE_DIRECTORY));
}

for (const { fileName, size, markSize, background } of icons) {
  const mark = await sharp(getImagePath('lark.svg')).resize(markSize).toBuffer();
  const image = sharp({ create: { width: size, height: size, channels: 4, background } });
  image.composite([{ input: mark }]);
  // The App Store rejects an icon with an alpha channel.
  if (background !== TRANSPARENT) image.removeAlpha();
  await image.png().toFile(getImagePath(fileName));
}
