import { readValuesByWord } from '../lexicon/data-files.js';
import type { Lexicon } from '../lexicon/lexicon.js';
import { createFoldingTable, type FoldingTable } from './character-folding.js';
import { loadReadingRules, type ReadingRule } from './reading-rules.js';
import { createWordTrie, type TrieNode } from './word-trie.js';

/** Everything that the annotator knows about the language. */
export interface LanguageData {
  lexicon: Lexicon;
  foldingTable: FoldingTable;
  trie: TrieNode;
  rulesByWord: Map<string, ReadingRule[]>;
  /** Tags that replace the corpus's. */
  partsOfSpeechByWord: Map<string, string[]>;
}

export function loadLanguageData(lexicon: Lexicon): LanguageData {
  const foldingTable = createFoldingTable(lexicon);
  return {
    lexicon,
    foldingTable,
    trie: createWordTrie(lexicon, foldingTable),
    rulesByWord: loadReadingRules(),
    partsOfSpeechByWord: readValuesByWord('annotation/parts-of-speech.txt'),
  };
}
