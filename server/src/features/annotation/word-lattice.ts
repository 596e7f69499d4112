import { type TrieNode, UNKNOWN_CHARACTER_COST } from './word-trie.js';

/** The first word of the cheapest path from one offset to the end of the text. */
export interface LatticeEdge {
  end: number;
  /** Undefined for a character that the dictionary lacks. */
  node: TrieNode | undefined;
  pathCost: number;
}

export interface LatticeWord {
  start: number;
  end: number;
  node: TrieNode;
  /** How much more the cheapest path through this word costs than the best path. */
  extraCost: number;
}

/** Can veto a word of several characters. */
export type SpanFilter = (start: number, end: number) => boolean;

/** A word whose cheapest path costs less than this much more than the best path may be what the text means. */
const RIVAL_COST_MARGIN = 8;

function getCharacterCost(node: TrieNode | undefined): number {
  return Math.min(node?.cost ?? Infinity, UNKNOWN_CHARACTER_COST);
}

/**
 * Finds the sequence of dictionary words with the lowest total cost, by dynamic programming from the end.
 * Returns the best edge from each offset.
 */
export function findBestEdges(trie: TrieNode, codePoints: number[], isAllowed: SpanFilter): LatticeEdge[] {
  const edges = new Array<LatticeEdge>(codePoints.length);
  for (let start = codePoints.length - 1; start >= 0; start--) {
    let node = trie.children?.get(codePoints[start] ?? 0);
    let best = { end: start + 1, node, pathCost: getCharacterCost(node) + (edges[start + 1]?.pathCost ?? 0) };
    for (let end = start + 2; end <= codePoints.length; end++) {
      node = node?.children?.get(codePoints[end - 1] ?? 0);
      if (!node) break;
      const pathCost = node.cost + (edges[end]?.pathCost ?? 0);
      if (pathCost < best.pathCost && isAllowed(start, end)) best = { end, node, pathCost };
    }
    edges[start] = best;
  }
  return edges;
}

/** Lists, by start, the words of every path whose cost is within RIVAL_COST_MARGIN of the best, given the result of findBestEdges. */
export function listLikelyWords(
  trie: TrieNode,
  codePoints: number[],
  isAllowed: SpanFilter,
  bestEdges: LatticeEdge[],
): LatticeWord[] {
  const bestPathCost = bestEdges[0]?.pathCost ?? 0;
  const prefixCosts = new Array<number>(codePoints.length + 1).fill(Infinity);
  prefixCosts[0] = 0;
  const words: LatticeWord[] = [];
  for (let start = 0; start < codePoints.length; start++) {
    let node: TrieNode | undefined = trie;
    for (let end = start + 1; node && end <= codePoints.length; end++) {
      node = node.children?.get(codePoints[end - 1] ?? 0);
      const isCharacter = end === start + 1;
      const wordCost = isCharacter ? getCharacterCost(node) : (node?.cost ?? Infinity);
      const prefixCost = (prefixCosts[start] ?? 0) + wordCost;
      const extraCost = prefixCost + (bestEdges[end]?.pathCost ?? 0) - bestPathCost;
      if (extraCost >= RIVAL_COST_MARGIN || !(isCharacter || isAllowed(start, end))) continue;
      prefixCosts[end] = Math.min(prefixCosts[end] ?? Infinity, prefixCost);
      if (node) words.push({ start, end, node, extraCost });
    }
  }
  return words;
}
