import { isHanziText } from '../../text/hanzi.js';
import { readValuesByWord } from '../lexicon/data-files.js';
import type { Lexicon, LexiconWord } from '../lexicon/lexicon.js';
import { parsePinyin } from '../lexicon/readings.js';
import type { AddedWord } from './annotation-request.js';
import type { Candidate } from './candidates.js';
import { foldHanzi, type FoldingTable } from './character-folding.js';

/** The number of words in the corpus behind jieba's frequencies. */
const CORPUS_SIZE = 60_000_000;
const MINIMUM_FREQUENCY = 3;
/** The corpus is mostly news and fiction, which under-represents everyday words. */
const MINIMUM_HSK_FREQUENCY = 1000;
const ADDED_WORD_FREQUENCY = 100_000;

/** The node of one folded spelling. */
export interface TrieNode {
  children: Map<number, TrieNode> | null;
  /** The words with this spelling, most likely first. */
  words: LexiconWord[];
  /** The negative log probability of the spelling. Segmentation never selects a node whose cost is Infinity. */
  cost: number;
  /** Derived from `words` on first use. */
  candidates: Candidate[] | null;
}

export const UNKNOWN_CHARACTER_COST = getCost(MINIMUM_FREQUENCY);
const NO_WORDS: LexiconWord[] = [];

function getCost(frequency: number): number {
  return Math.log(CORPUS_SIZE / frequency);
}

function copyNode(node?: TrieNode): TrieNode {
  return {
    children: node?.children ? new Map(node.children) : null,
    words: node?.words ?? NO_WORDS,
    cost: node?.cost ?? Infinity,
    candidates: null,
  };
}

export function findNode(root: TrieNode, spelling: number[]): TrieNode | undefined {
  return spelling.reduce<TrieNode | undefined>((node, codePoint) => node?.children?.get(codePoint), root);
}

/** Walks to the node of `spelling`, replacing each child on the way with the result of `getChild`. */
function createPath(root: TrieNode, spelling: number[], getChild: (child?: TrieNode) => TrieNode): TrieNode {
  return spelling.reduce((node, codePoint) => {
    node.children ??= new Map();
    const child = getChild(node.children.get(codePoint));
    node.children.set(codePoint, child);
    return child;
  }, root);
}

function listSpellings(word: LexiconWord, foldingTable: FoldingTable): number[][] {
  return [word.simplified, ...word.entries.map((entry) => entry.traditional)].map((form) =>
    foldHanzi(form, foldingTable),
  );
}

function addWord(node: TrieNode, word: LexiconWord, cost: number): void {
  if (node.words.includes(word)) return;
  // 著 stands for the frequent 着 before the rare 著.
  const isMoreFrequentForm = cost < node.cost && node.words[0]?.simplified !== word.simplified;
  node.words = isMoreFrequentForm ? [word].concat(node.words) : node.words.concat(word);
  node.cost = Math.min(node.cost, cost);
}

function hasSyllablePerCharacter({ simplified, reading }: LexiconWord): boolean {
  // "xx5" is CC-CEDICT's placeholder for a character without a Mandarin reading.
  return (
    isHanziText(simplified) && !reading.includes('xx') && reading.split(' ').length === [...simplified].length
  );
}

export function createWordTrie(
  { wordsBySimplified, hskLevels }: Lexicon,
  foldingTable: FoldingTable,
): TrieNode {
  const frequencyOverrides = readValuesByWord('annotation/word-frequencies.txt');
  const root = copyNode();
  const getOrCreateChild = (child?: TrieNode): TrieNode => child ?? copyNode();
  for (const word of [...wordsBySimplified.values()].flat().filter(hasSyllablePerCharacter)) {
    const minimum = hskLevels.getLevel(word.simplified, word.reading)
      ? MINIMUM_HSK_FREQUENCY
      : MINIMUM_FREQUENCY;
    const frequency = Number(
      frequencyOverrides.get(word.simplified)?.[0] ?? Math.max(word.frequency, minimum),
    );
    for (const spelling of listSpellings(word, foldingTable)) {
      addWord(createPath(root, spelling, getOrCreateChild), word, getCost(frequency));
    }
  }
  return root;
}

function toLexiconWord({ hanzi, traditional, pinyin }: AddedWord): LexiconWord {
  const reading = parsePinyin(pinyin) ?? '';
  const entry = { simplified: hanzi, traditional, reading, isProperNoun: false, definitions: '' };
  return {
    simplified: hanzi,
    reading,
    entries: [entry],
    isCommonReading: false,
    frequency: 0,
    partOfSpeech: 'n',
  };
}

/** Returns a trie that also has `addedWords`, and leaves `root` unchanged. An added reading of a known word ranks last. */
export function extendWordTrie(
  root: TrieNode,
  addedWords: AddedWord[],
  foldingTable: FoldingTable,
): TrieNode {
  if (addedWords.length === 0) return root;
  const extendedRoot = copyNode(root);
  for (const word of addedWords.map(toLexiconWord).filter(hasSyllablePerCharacter)) {
    for (const spelling of listSpellings(word, foldingTable)) {
      const node = createPath(extendedRoot, spelling, copyNode);
      addWord(node, word, node.words.length > 0 ? node.cost : getCost(ADDED_WORD_FREQUENCY));
    }
  }
  return extendedRoot;
}
