import { type TrieNode, UNKNOWN_CHARACTER_COST } from './word-trie.js';

/** Can veto a word of several characters. */
export type SpanFilter = (start: number, end: number) => boolean;

interface LatticeWord {
  start: number;
  end: number;
  node: TrieNode;
  /** How much more the cheapest path through this word costs than the best path. */
  extraCost: number;
}

/** The ways to split one run of hanzi. The arrays describe the cheapest path from each offset to the end. */
export interface WordLattice {
  trie: TrieNode;
  codePoints: number[];
  isAllowed: SpanFilter;
  pathCosts: number[];
  /** Where the path's first word ends. */
  wordEnds: number[];
  /** The path's first word. Undefined for a character that the dictionary lacks. */
  wordNodes: (TrieNode | undefined)[];
  /** Computed on first use, which many runs never reach. */
  likelyWords: LatticeWord[] | null;
}

/** A word whose cheapest path costs less than this much more than the best path may be what the text means. */
const RIVAL_COST_MARGIN = 8;

function getCharacterCost(node: TrieNode | undefined): number {
  return node ? Math.min(node.cost, UNKNOWN_CHARACTER_COST) : UNKNOWN_CHARACTER_COST;
}

/** Finds the sequence of dictionary words with the lowest total cost, by dynamic programming from the end. */
export function createLattice(trie: TrieNode, codePoints: number[], isAllowed: SpanFilter): WordLattice {
  const { length } = codePoints;
  const pathCosts = new Array<number>(length + 1);
  const wordEnds = new Array<number>(length);
  const wordNodes = new Array<TrieNode | undefined>(length);
  pathCosts[length] = 0;
  for (let start = length - 1; start >= 0; start--) {
    let node = trie.children?.get(codePoints[start]!);
    pathCosts[start] = getCharacterCost(node) + pathCosts[start + 1]!;
    wordEnds[start] = start + 1;
    wordNodes[start] = node;
    for (let end = start + 2; end <= length; end++) {
      node = node?.children?.get(codePoints[end - 1]!);
      if (!node) break;
      const pathCost = node.cost + pathCosts[end]!;
      if (pathCost >= pathCosts[start]! || !isAllowed(start, end)) continue;
      pathCosts[start] = pathCost;
      wordEnds[start] = end;
      wordNodes[start] = node;
    }
  }
  return { trie, codePoints, isAllowed, pathCosts, wordEnds, wordNodes, likelyWords: null };
}

function findLikelyWords({ trie, codePoints, isAllowed, pathCosts }: WordLattice): LatticeWord[] {
  const prefixCosts = pathCosts.map(() => Infinity);
  prefixCosts[0] = 0;
  const words: LatticeWord[] = [];
  for (let start = 0; start < codePoints.length; start++) {
    if (prefixCosts[start] === Infinity) continue;
    let node: TrieNode | undefined = trie;
    for (let end = start + 1; node && end <= codePoints.length; end++) {
      node = node.children?.get(codePoints[end - 1]!);
      const isCharacter = end === start + 1;
      const wordCost = isCharacter ? getCharacterCost(node) : (node?.cost ?? Infinity);
      const prefixCost = prefixCosts[start]! + wordCost;
      const extraCost = prefixCost + pathCosts[end]! - pathCosts[0]!;
      if (extraCost >= RIVAL_COST_MARGIN || !(isCharacter || isAllowed(start, end))) continue;
      prefixCosts[end] = Math.min(prefixCosts[end]!, prefixCost);
      if (node) words.push({ start, end, node, extraCost });
    }
  }
  return words;
}

/** Lists, by start, the words of every path whose cost is within RIVAL_COST_MARGIN of the best. */
export function listLikelyWords(lattice: WordLattice): LatticeWord[] {
  return (lattice.likelyWords ??= findLikelyWords(lattice));
}
