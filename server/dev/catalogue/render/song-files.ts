import type { Score } from '../scores/score.js';
import { buildTimeline, CONSONANT_SECONDS, type TimedLine } from './timeline.js';

const ARTIST = 'Tonelark Studio';
const RECORDING_CREDIT =
  'Demo recording with a synthesized guide vocal. Voice: Chu Lo and ChionMeilin (gcin-voice, CC BY 3.0).';

interface SongMetadata extends Pick<Score, 'title' | 'titleHanzi' | 'genre'> {
  artist: string;
  credit: string;
  lines: Record<string, { en: string; es?: string; pinyin: string }>;
}

export function formatTimestamp(seconds: number): string {
  const centiseconds = Math.round(seconds * 100);
  const minutes = String(Math.floor(centiseconds / 6000)).padStart(2, '0');
  return `${minutes}:${((centiseconds % 6000) / 100).toFixed(2).padStart(5, '0')}`;
}

function formatLrcLine({ syllables }: TimedLine): string {
  const starts = syllables.map((syllable) => formatTimestamp(syllable.beatSeconds - CONSONANT_SECONDS));
  const words = syllables.map((syllable, index) => `<${starts[index]}>${syllable.text}`);
  const endSeconds = Math.max(...syllables.map((syllable) => syllable.endSeconds));
  return `[${starts[0]}]${words.join('')}<${formatTimestamp(endSeconds)}>\n`;
}

export function formatLrc(score: Score): string {
  return buildTimeline(score).map(formatLrcLine).join('');
}

export function buildSongMetadata(score: Score): SongMetadata {
  const lines = score.sections.flatMap((section) => section.lines);
  return {
    title: score.title,
    titleHanzi: score.titleHanzi,
    artist: ARTIST,
    genre: score.genre,
    credit: score.authorCredit ? `${score.authorCredit} ${RECORDING_CREDIT}` : RECORDING_CREDIT,
    lines: Object.fromEntries(lines.map(({ hanzi, ...annotations }) => [hanzi, annotations])),
  };
}
