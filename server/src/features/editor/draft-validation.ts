import type { DraftRow } from '../../db/schema/drafts.js';
import { countHanzi, hasHanzi } from '../../text/hanzi.js';
import { parsePinyin } from '../lexicon/readings.js';
import type { DraftLine, DraftProblem, EditorToken } from './draft-schemas.js';

const REQUIRED_FIELDS = [
  ['title', 'title'],
  ['titleHanzi', 'titleHanzi'],
  ['artist', 'artist'],
  ['genre', 'genre'],
  ['artwork', 'artworkName'],
] as const;

export type TimedDraftLine = DraftLine & { startMs: number; endMs: number };

/** Returns the timed lines, with each open end set to the next timed line's start or to `durationMs`. */
export function resolveLineTimes(lines: DraftLine[], durationMs: number): TimedDraftLine[] {
  const timedLines = lines.flatMap(({ startMs, ...line }) => (startMs === null ? [] : { ...line, startMs }));
  return timedLines.map((line, index) => ({
    ...line,
    endMs: line.endMs ?? timedLines[index + 1]?.startMs ?? durationMs,
  }));
}

function hasValidPinyin({ text, pinyin, tones }: EditorToken): boolean {
  const hanziCount = countHanzi(text);
  if (hanziCount === 0) return pinyin === '' && tones.length === 0;
  return parsePinyin(pinyin)?.split(' ').length === hanziCount && tones.length === hanziCount;
}

function findTextProblems(line: DraftLine): DraftProblem[] {
  const problems: DraftProblem[] = [];
  if (line.hanzi === '') problems.push({ code: 'required', field: 'hanzi', params: {} });
  if (line.translationEn === '' && hasHanzi(line.hanzi)) {
    problems.push({ code: 'required', field: 'translationEn', params: {} });
  }
  line.tokens.forEach((token, tokenIndex) => {
    if (hasValidPinyin(token)) return;
    problems.push({ code: 'invalid_pinyin', field: 'tokens', params: { tokenIndex, text: token.text } });
  });
  return problems;
}

function findTimingProblems(
  { startMs, endMs }: TimedDraftLine,
  previous: { endMs: number; lineNumber: number } | null,
  durationMs: number,
): DraftProblem[] {
  const problems: DraftProblem[] = [];
  if (previous && startMs < previous.endMs) {
    problems.push({ code: 'overlap', field: 'startMs', params: { otherLineNumber: previous.lineNumber } });
  }
  if (startMs >= durationMs || endMs > durationMs) {
    const field = startMs >= durationMs ? 'startMs' : 'endMs';
    problems.push({ code: 'past_audio_end', field, params: { durationMs } });
  } else if (endMs <= startMs) {
    problems.push({ code: 'invalid_duration', field: 'endMs', params: {} });
  }
  return problems;
}

function findLineProblems(lines: DraftLine[], durationMs: number): DraftProblem[] {
  const timedLineById = new Map(resolveLineTimes(lines, durationMs).map((line) => [line.id, line]));
  let previous: { endMs: number; lineNumber: number } | null = null;
  return lines.flatMap((line, index) => {
    const lineNumber = index + 1;
    const timedLine = timedLineById.get(line.id);
    const timingProblems: DraftProblem[] = timedLine
      ? findTimingProblems(timedLine, previous, durationMs)
      : [{ code: 'required', field: 'startMs', params: {} }];
    if (timedLine) previous = { endMs: timedLine.endMs, lineNumber };
    return [...timingProblems, ...findTextProblems(line)].map((problem) => ({
      ...problem,
      lineId: line.id,
      lineNumber,
    }));
  });
}

/** Lists everything that blocks publishing. The editor and `import:songs` both go through it. */
export function findDraftProblems(draft: DraftRow): DraftProblem[] {
  const problems = REQUIRED_FIELDS.filter(([, column]) => !draft[column]).map(([field]): DraftProblem => ({
    code: 'required',
    field,
    params: {},
  }));
  if (draft.conversionSourceName) problems.push({ code: 'audio_converting', field: 'audio', params: {} });
  else if (!draft.audioName) problems.push({ code: 'required', field: 'audio', params: {} });
  if (draft.lines.length === 0) problems.push({ code: 'required', field: 'lines', params: {} });
  return [...problems, ...findLineProblems(draft.lines, draft.durationMs ?? Infinity)];
}

export function describeProblem({ code, field, lineNumber, params }: DraftProblem): string {
  const descriptions: Record<DraftProblem['code'], string> = {
    required: `${field} is required`,
    audio_converting: 'the audio is still being converted',
    invalid_duration: 'endMs must be greater than startMs',
    overlap: `startMs is before the end of line ${params.otherLineNumber}`,
    past_audio_end: `${field} is past the end of the audio (${params.durationMs} ms)`,
    invalid_pinyin: `"${params.text}" needs one pinyin syllable per hanzi`,
  };
  return lineNumber ? `lyric line ${lineNumber}: ${descriptions[code]}` : descriptions[code];
}
