import { readdirSync } from 'node:fs';

import { dataDirectory, parseReadingField, readDataRows } from '../dictionary/data-files.js';
import type { ContextWord } from './rule-context.js';
import { matchesPattern, parsePattern, type Pattern, type WordClasses } from './rule-patterns.js';

const RULES_DIRECTORY = 'annotation/rules/';

/** The outcome which says that the characters do not form this word here. */
export const SPLIT_OUTCOME = 'split';

interface ReadingRule {
  /** A reading, or SPLIT_OUTCOME. */
  outcome: string;
  weight: number;
  pattern: Pattern;
}

/** The rules of each simplified word. */
export type ReadingRules = Map<string, ReadingRule[]>;

function loadWordClasses(): WordClasses {
  const classes: WordClasses = new Map();
  for (const [name = '', ...members] of readDataRows('annotation/word-classes.txt')) {
    classes.set(name, [...(classes.get(name) ?? []), ...members]);
  }
  return classes;
}

export function loadReadingRules(): ReadingRules {
  const classes = loadWordClasses();
  const rules: ReadingRules = new Map();
  for (const fileName of readdirSync(new URL(RULES_DIRECTORY, dataDirectory)).filter((name) =>
    name.endsWith('.txt'),
  )) {
    let targets: string[] = [];
    for (const [firstField = '', ...fields] of readDataRows(RULES_DIRECTORY + fileName)) {
      if (firstField === '=') {
        targets = fields;
        continue;
      }
      const rule = {
        outcome: parseReadingField(firstField),
        weight: Number(fields[0]),
        pattern: parsePattern(fields.slice(1), classes),
      };
      for (const target of targets) rules.set(target, [...(rules.get(target) ?? []), rule]);
    }
  }
  return rules;
}

/** Sums the weights of the matching rules of the word at `position`, by outcome. */
export function scoreOutcomes(
  rules: ReadingRules,
  context: ContextWord[],
  position: number,
): Map<string, number> {
  const scores = new Map<string, number>();
  for (const { outcome, weight, pattern } of rules.get(context[position]?.text ?? '') ?? []) {
    if (matchesPattern(pattern, context, position)) scores.set(outcome, (scores.get(outcome) ?? 0) + weight);
  }
  return scores;
}
