import { ApiError } from '../../http/api-error.js';
import type { GrammarDraft } from '../../integrations/ai/ai-client.js';
import { foldText } from '../../text/fold-text.js';
import type { TextToken } from '../annotation/token-schemas.js';
import { joinPinyin, joinTokenText } from '../annotation/token-text.js';
import type { GrammarPart } from './grammar-schemas.js';

/** One letter, digit or hanzi of the line, with the token that it belongs to. */
interface Character {
  text: string;
  token: TextToken;
  indexInToken: number;
}

function isLetterOrDigit(character: string): boolean {
  return /[\p{L}\p{N}]/u.test(character);
}

function listCharacters(tokens: TextToken[]): Character[] {
  return tokens.flatMap((token) =>
    [...token.text].map((text, indexInToken) => ({ text, token, indexInToken })),
  );
}

function sliceToken(token: TextToken, start: number, end: number): TextToken {
  const sliceText = (text: string): string => [...text].slice(start, end).join('');
  const text = sliceText(token.text);
  return {
    text,
    simplified: sliceText(token.simplified),
    traditional: sliceText(token.traditional),
    pinyin: token.pinyin.split(' ').slice(start, end).join(' '),
    tones: token.tones.slice(start, end),
    wordId: text === token.text ? token.wordId : null,
    estimatedLevel: text === token.text ? token.estimatedLevel : null,
  };
}

/** A part may cut through a token, as 看|不|见 does. */
function toTokens(characters: Character[]): TextToken[] {
  return [...new Set(characters.map(({ token }) => token))].map((token) => {
    const indexes = characters
      .filter((character) => character.token === token)
      .map(({ indexInToken }) => indexInToken);
    return sliceToken(token, Math.min(...indexes), Math.max(...indexes) + 1);
  });
}

/**
 * Gives each drafted part the line's own characters and pinyin. The parts must spell the line, apart from spacing,
 * punctuation and script, which models do not copy reliably.
 */
export function alignParts(draftParts: GrammarDraft['parts'], lineTokens: TextToken[]): GrammarPart[] {
  const characters = listCharacters(lineTokens);
  const remainingIndexes = characters.flatMap(({ text }, index) => (isLetterOrDigit(text) ? [index] : []));
  const mismatchError = new ApiError('ai_failed', "The breakdown's parts do not spell the line");

  const parts = draftParts.flatMap(({ segment, role, gloss }) => {
    const draftCharacters = [...segment].filter(isLetterOrDigit);
    if (draftCharacters.length === 0) return [];

    const indexes = remainingIndexes.splice(0, draftCharacters.length);
    const spelling = indexes.map((index) => characters[index]!.text).join('');
    if (foldText(spelling) !== foldText(draftCharacters.join(''))) throw mismatchError;

    const tokens = toTokens(characters.slice(indexes[0], indexes.at(-1)! + 1));
    return [{ segment: joinTokenText(tokens), pinyin: joinPinyin(tokens), role, gloss, tokens }];
  });
  if (remainingIndexes.length > 0) throw mismatchError;
  return parts;
}
