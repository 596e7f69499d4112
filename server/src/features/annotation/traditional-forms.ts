import { once } from 'es-toolkit';

import { convertToTraditional, selectEntries } from '../dictionary/senses.js';
import type { ReadSegment } from './segment.js';

/** A line is traditional if a word is written in a traditional form, and none in a form that is only simplified. */
function isTraditionalLine(segments: ReadSegment[]): boolean {
  const isWrittenAsTraditional = ({ word, text }: ReadSegment): boolean =>
    word?.entries.some((entry) => entry.traditional === text) ?? true;
  return (
    segments.some((segment) => segment.text !== segment.simplified) &&
    segments.every((segment) => segment.text !== segment.simplified || isWrittenAsTraditional(segment))
  );
}

/** Returns the traditional form of each segment: the editor's own if there is one, else that of the word's sense. */
export function getTraditionalForms(segments: ReadSegment[]): string[] {
  const isTraditional = isTraditionalLine(segments);
  const getConvertedCharacters = once(() => [
    ...convertToTraditional(segments.map((segment) => segment.simplified).join('')),
  ]);

  return segments.map(({ kind, text, simplified, word, correction, start, end }) => {
    if (correction?.traditional) return correction.traditional;
    if (kind !== 'hanzi' || isTraditional || text !== simplified) return text;

    const forms = word ? selectEntries(word).map((entry) => entry.traditional) : [];
    if (forms[0] && forms.every((form) => form === forms[0])) return forms[0];
    // OpenCC's phrase table tells the senses apart in context: 一碗麵, but 一面牆.
    const converted = getConvertedCharacters().slice(start, end).join('');
    return forms.includes(converted) ? converted : (forms[0] ?? converted);
  });
}
