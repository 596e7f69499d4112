import type { Colors } from '@/constants/colors';

/** WCAG's 4.5, with a margin for the tint of the current line. */
const MIN_CONTRAST_RATIO = 4.7;
const MAX_AMBIENT_PERCENT = 36;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Keeps the hue at full brightness: a dark colour would only turn the light theme grey. */
function brightenChannels(channels: number[]): number[] {
  const maxChannel = Math.max(1, ...channels);
  return channels.map((channel) => (channel * 255) / maxChannel);
}

function mixColors(baseColor: string, addedChannels: number[], addedPercent: number): string {
  const channels = parseChannels(baseColor).map((channel, index) =>
    Math.round(channel + (((addedChannels[index] ?? channel) - channel) * addedPercent) / 100),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function getLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(hexColor).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Tints the background with as much of the artwork's #RRGGBB colour as keeps muted text readable. */
export function getAmbientColor(artworkColor: string, colors: Colors): string {
  const artworkChannels = brightenChannels(parseChannels(artworkColor));
  for (let percent = MAX_AMBIENT_PERCENT; percent > 0; percent -= 2) {
    const color = mixColors(colors.background, artworkChannels, percent);
    if (getContrastRatio(color, colors.textMuted) >= MIN_CONTRAST_RATIO) return color;
  }
  return colors.background;
}
