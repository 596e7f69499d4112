import { countBy, difference, once, uniq } from 'es-toolkit';

import { loadProjectExamples, readSpanishMeanings } from '../src/features/examples/project-content.js';
import { testAnnotator } from './dictionary-fixture.js';

export const getProjectExamples = once(() => loadProjectExamples(testAnnotator));

/** Returns those of `words` that the project's examples use in fewer than `minimumCount` sentences. */
export async function listWordsLackingExamples(words, minimumCount) {
  const usedIds = (await getProjectExamples()).flatMap(({ tokens }) =>
    uniq(tokens.map((token) => token.wordId)),
  );
  const countsByWordId = countBy(usedIds, (wordId) => wordId);
  return uniq(
    words.filter(({ wordId }) => (countsByWordId[wordId] ?? 0) < minimumCount).map(({ label }) => label),
  );
}

export function listWordsLackingSpanish(words) {
  const translatedIds = new Set(readSpanishMeanings().map(({ wordId }) => wordId));
  return uniq(words.filter(({ wordId }) => !translatedIds.has(wordId)).map(({ label }) => label));
}

/** Returns the characters of the `simplifiedWords` that have no Spanish meaning in any reading. */
export function listCharactersLackingSpanish(simplifiedWords) {
  const translatedWords = readSpanishMeanings().map(({ simplified }) => simplified);
  return difference(uniq([...simplifiedWords.join('')]), translatedWords);
}
