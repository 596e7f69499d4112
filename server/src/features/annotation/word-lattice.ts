import { type TrieNode, UNKNOWN_CHARACTER_COST } from './word-trie.js';

/** The first word of the cheapest path from one offset to the end of the text. */
export interface LatticeEdge {
  end: number;
  /** Undefined for a character that the dictionary lacks. */
  node: TrieNode | undefined;
  pathCost: number;
  /** The cost of the cheapest path that starts with another word. */
  runnerUpCost: number;
}

/** A path that costs less than this much more than the best one is a plausible reading of the text. */
const AMBIGUITY_MARGIN = 3;

export function isAmbiguous(edge: LatticeEdge | undefined): boolean {
  return edge !== undefined && edge.runnerUpCost - edge.pathCost < AMBIGUITY_MARGIN;
}

/**
 * Finds the sequence of dictionary words with the lowest total cost, by dynamic programming from the end.
 * Returns the best edge from each offset. `isAllowed` can veto a word of several characters.
 */
export function findBestEdges(
  trie: TrieNode,
  codePoints: number[],
  isAllowed: (start: number, end: number) => boolean,
): LatticeEdge[] {
  const edges = new Array<LatticeEdge>(codePoints.length);
  for (let start = codePoints.length - 1; start >= 0; start--) {
    let node = trie.children?.get(codePoints[start] ?? 0);
    const characterCost = Math.min(node?.cost ?? Infinity, UNKNOWN_CHARACTER_COST);
    let best: LatticeEdge = {
      end: start + 1,
      node,
      pathCost: characterCost + (edges[start + 1]?.pathCost ?? 0),
      runnerUpCost: Infinity,
    };
    for (let end = start + 2; end <= codePoints.length; end++) {
      node = node?.children?.get(codePoints[end - 1] ?? 0);
      if (!node) break;
      const pathCost = node.cost + (edges[end]?.pathCost ?? 0);
      if (pathCost >= best.runnerUpCost || !isAllowed(start, end)) continue;
      if (pathCost < best.pathCost) best = { end, node, pathCost, runnerUpCost: best.pathCost };
      else best.runnerUpCost = pathCost;
    }
    edges[start] = best;
  }
  return edges;
}
