import type { HskLevels } from '../dictionary/hsk-levels.js';
import type { Lexicon } from '../dictionary/lexicon.js';
import { createHeadwordIndex, type HeadwordIndex } from './headword-index.js';
import { loadReadingRules, type ReadingRules } from './reading-rules.js';

/** Everything that the annotator knows about the language. */
export interface LanguageData {
  index: HeadwordIndex;
  rules: ReadingRules;
  hskLevels: HskLevels;
}

export function loadLanguageData(lexicon: Lexicon): LanguageData {
  return { index: createHeadwordIndex(lexicon), rules: loadReadingRules(), hskLevels: lexicon.hskLevels };
}
