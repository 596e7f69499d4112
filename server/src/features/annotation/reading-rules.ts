import { listDataFiles, parseReadingField, readDataRows } from '../lexicon/data-files.js';
import { matchesPattern } from './pattern-matching.js';
import { parsePattern, type Pattern, type WordClasses } from './pattern-parser.js';
import type { OutcomeScores, Segment } from './segment.js';

const NO_SCORES: OutcomeScores = new Map();

/** The outcome which says that the characters do not form this word here. */
export const SPLIT_OUTCOME = 'split';

/** The outcome which says that the winning reading is reliable here. It affects `isLowConfidence`, never the reading. */
export const SETTLED_OUTCOME = 'settled';

export interface ReadingRule {
  /** A reading, a traditional form, SPLIT_OUTCOME or SETTLED_OUTCOME. */
  outcome: string;
  weight: number;
  pattern: Pattern;
}

function loadWordClasses(): WordClasses {
  const classes: WordClasses = new Map();
  for (const [name = '', ...members] of readDataRows('annotation/word-classes.txt')) {
    classes.set(name, [...(classes.get(name) ?? []), ...members]);
  }
  return classes;
}

/** Returns the rules of each simplified word. */
export function loadReadingRules(): Map<string, ReadingRule[]> {
  const classes = loadWordClasses();
  const rulesByWord = new Map<string, ReadingRule[]>();
  let targets: string[] = [];
  for (const [firstField = '', ...fields] of listDataFiles('annotation/rules/').flatMap(readDataRows)) {
    if (firstField === '=') {
      targets = fields;
      continue;
    }
    const pattern = parsePattern(fields.slice(1), classes);
    for (const [word = '', targetReading = ''] of targets.map((target) => target.split(':'))) {
      const outcome = parseReadingField(firstField === '*' ? targetReading : firstField);
      rulesByWord.set(word, [
        ...(rulesByWord.get(word) ?? []),
        { outcome, weight: Number(fields[0]), pattern },
      ]);
    }
  }
  return rulesByWord;
}

/** A space beside digits or Latin text ("3 只猫") is typography, and does not end the phrase. */
function isPadding({ kind, text }: Segment, index: number, segments: Segment[]): boolean {
  return (
    kind === 'separator' &&
    text === ' ' &&
    [segments[index - 1], segments[index + 1]].some((neighbor) => neighbor?.kind === 'alphanumeric')
  );
}

/** Returns the segments that rules see. */
export function createRuleContext(segments: Segment[]): Segment[] {
  return segments.some(isPadding)
    ? segments.filter((segment, index) => !isPadding(segment, index, segments))
    : segments;
}

export function scoreSegment(segment: Segment, context: Segment[]): OutcomeScores {
  const rules = segment.candidates[0]?.rules;
  if (!rules) return NO_SCORES;

  const position = context.indexOf(segment);
  let scores: Map<string, number> | undefined;
  for (const { outcome, weight, pattern } of rules) {
    if (!matchesPattern(pattern, context, position)) continue;
    scores ??= new Map();
    scores.set(outcome, (scores.get(outcome) ?? 0) + weight);
  }
  return scores ?? NO_SCORES;
}
