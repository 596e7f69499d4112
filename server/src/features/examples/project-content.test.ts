import { describe, expect, it } from 'vitest';

import { getTestLexicon } from '../../../test/dictionary-fixture.js';
import {
  getProjectExamples,
  listCharactersLackingSpanish,
  listWordsLackingExamples,
  listWordsLackingSpanish,
} from '../../../test/project-content-fixture.js';
import { isHanziText } from '../../text/hanzi.js';
import { createWordId } from '../lexicon/word-id.js';
import { createExampleId } from './example-store.js';
import { readSpanishMeanings } from './project-content.js';

function listDictionaryWords() {
  const { wordsBySimplified, hskLevels } = getTestLexicon();
  return [...wordsBySimplified.values()].flat().map(({ simplified, reading }) => ({
    wordId: createWordId(simplified, reading),
    simplified,
    label: `${simplified} ${reading}`,
    hskLevel: hskLevels.getLevel(simplified, reading),
  }));
}

function listHsk1To3Words() {
  return listDictionaryWords().filter(({ hskLevel }) => hskLevel !== null && hskLevel <= 3);
}

describe('project content', () => {
  it('has at least 2 examples for every HSK 1-3 word', async () => {
    const words = listHsk1To3Words();

    expect(words.length).toBeGreaterThan(600);
    expect(await listWordsLackingExamples(words, 2)).toEqual([]);
  });

  it('has a Spanish meaning for every HSK 1-3 word', () => {
    expect(listWordsLackingSpanish(listHsk1To3Words())).toEqual([]);
  });

  it('has a Spanish meaning for every character of an HSK 1-3 word', () => {
    expect(listCharactersLackingSpanish(listHsk1To3Words().map((word) => word.simplified))).toEqual([]);
  });

  it('has Spanish meanings only for dictionary words', () => {
    const dictionaryIds = new Set(listDictionaryWords().map(({ wordId }) => wordId));

    expect(readSpanishMeanings().filter(({ wordId }) => !dictionaryIds.has(wordId))).toEqual([]);
  });

  it('lists the Spanish meanings of a word once', () => {
    const wordIds = readSpanishMeanings().map(({ wordId }) => wordId);

    expect(new Set(wordIds).size).toBe(wordIds.length);
  });

  it('lists each sentence once', async () => {
    const ids = (await getProjectExamples()).map(({ hanzi }) => createExampleId(hanzi));

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('links every hanzi token to a dictionary word', async () => {
    const tokens = (await getProjectExamples()).flatMap((example) => example.tokens);

    expect(tokens.filter((token) => isHanziText(token.text) && token.wordId === null)).toEqual([]);
  });
});
