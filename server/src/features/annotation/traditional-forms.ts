import { convertToTraditional } from '../lexicon/senses.js';
import type { ReadSegment } from './segment.js';

function isOnlySimplified({ segment, word }: ReadSegment): boolean {
  return segment.text === word?.simplified && !word.traditionalForms.includes(segment.text);
}

/** A line is traditional if some word is not written in its simplified form, and none is written only as simplified. */
export function isTraditionalLine(line: ReadSegment[]): boolean {
  return line.some(({ segment }) => segment.text !== segment.simplified) && !line.some(isOnlySimplified);
}

/** Returns the form that the editor wrote or chose, else that of the sense which the rules favour. */
export function getTraditionalForm(
  { segment, word, scores }: ReadSegment,
  isInTraditionalLine: boolean,
): string {
  const { kind, text, simplified, correction } = segment;
  if (correction?.traditional) return correction.traditional;
  if (kind !== 'hanzi' || isInTraditionalLine || text !== simplified) return text;
  if (!word) return convertToTraditional(text);
  return word.senseForms.find((form) => scores.has(form)) ?? word.senseForms[0] ?? text;
}
