import { loadLexicon } from '../lexicon/lexicon.js';
import { annotateLines } from './annotate-lines.js';
import type { AnnotationRequest } from './annotation-request.js';
import { loadLanguageData } from './language-data.js';
import type { DraftToken } from './token-schemas.js';

const languageData = loadLanguageData(loadLexicon());

// Piscina calls the module's default export.
export default function handleRequest(request: AnnotationRequest): DraftToken[][] {
  return annotateLines(languageData, request);
}
