export interface ScriptRun {
  text: string;
  isHanzi: boolean;
}

// Radicals, CJK punctuation, ideographs (basic, compatibility and supplementary) and full-width forms.
const HANZI_RUN_PATTERN = /([\u2E80-\u303F\u3400-\u9FFF\uF900-\uFAFF\uFF01-\uFF60\u{20000}-\u{323AF}]+)/u;

/** Splits text into alternating Chinese and non-Chinese runs, which concatenate to the input. */
export function splitScriptRuns(text: string): ScriptRun[] {
  return text
    .split(HANZI_RUN_PATTERN)
    .map((runText, index) => ({ text: runText, isHanzi: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
