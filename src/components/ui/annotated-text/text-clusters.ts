import type { TextToken } from '@/lib/api/types';
import type { Script } from '@/lib/token-text';

export interface AnnotatedToken extends Pick<TextToken, Script | 'pinyin' | 'tones'> {
  wordId?: string | null;
  isLowConfidence?: boolean;
  /** Draws an empty box. Only screen readers get the token's text. */
  isBlank?: boolean;
}

/** A word with its reading, or a part of a token without one. */
export interface TextSegment {
  tokenIndex: number;
  text: string;
}

/** A segment ends after its spaces, or before opening punctuation. */
const WRAPPABLE_SEGMENT_PATTERN = /\S[^\s([{（【《〈「『“‘]*\s*|\s+/gu;
const NO_BREAK_BEFORE_PATTERN = /^[\s,.!?;:)\]}%~，。、！？；：）】》〉」』”’…—～·]/u;
const NO_BREAK_AFTER_PATTERN = /[([{（【《〈「『“‘]$/u;

/** A longer cluster may not fit one row at the largest font scale. */
const MAX_MERGED_CHARACTER_COUNT = 3;

function splitToken(token: AnnotatedToken, tokenIndex: number, script: Script): TextSegment[] {
  const text = token[script];
  const texts = token.pinyin === '' ? (text.match(WRAPPABLE_SEGMENT_PATTERN) ?? []) : [text];
  return texts.map((segmentText) => ({ tokenIndex, text: segmentText }));
}

function countClusterCharacters(cluster: TextSegment[]): number {
  return Array.from(cluster.map(({ text }) => text).join('')).length;
}

/** Keeps a final single character from wrapping onto a row of its own. */
function attachFinalCharacter(clusters: TextSegment[][]): TextSegment[][] {
  const [previousCluster, finalCluster] = clusters.slice(-2);
  if (!previousCluster || !finalCluster || countClusterCharacters(finalCluster) > 1) return clusters;
  const mergedCluster = [...previousCluster, ...finalCluster];
  if (countClusterCharacters(mergedCluster) > MAX_MERGED_CHARACTER_COUNT) return clusters;
  return [...clusters.slice(0, -2), mergedCluster];
}

/** Groups a line into clusters that wrap as units, so punctuation stays with its word. */
export function groupIntoClusters(tokens: readonly AnnotatedToken[], script: Script): TextSegment[][] {
  const clusters: TextSegment[][] = [];
  for (const segment of tokens.flatMap((token, index) => splitToken(token, index, script))) {
    const lastCluster = clusters.at(-1);
    const isAttached =
      NO_BREAK_BEFORE_PATTERN.test(segment.text) ||
      NO_BREAK_AFTER_PATTERN.test(lastCluster?.at(-1)?.text ?? '');
    if (lastCluster && isAttached) lastCluster.push(segment);
    else clusters.push([segment]);
  }
  return attachFinalCharacter(clusters);
}
