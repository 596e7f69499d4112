import { partition, uniqBy } from 'es-toolkit';

import { limits } from '../../limits.js';
import { hasHanzi } from '../../text/hanzi.js';
import type { ImportedLine, OmittedRow } from './lyric-file-schemas.js';
import { assertRowCount, assertTextLength } from './lyric-limits.js';
import { getDuetPrefixLength, isCredit, isMostlyHanzi, isToneMarkedPinyin } from './row-classification.js';
import { createSegments, joinTimedTexts, type TimedRow, trimTimedText } from './timed-text.js';

export interface AssembledLines {
  lines: ImportedLine[];
  omittedRows: OmittedRow[];
}

interface RowRoles {
  lyricRows: TimedRow[];
  translation: string;
  omittedRows: OmittedRow[];
}

function omitRows(rows: TimedRow[], reason: OmittedRow['reason']): OmittedRow[] {
  return rows.map(({ fileLine, text }) => ({ line: fileLine, text, reason }));
}

/** Selects the rows with hanzi or, where all have some, those that are mostly hanzi. */
function selectLyricRows(rows: TimedRow[]): TimedRow[] {
  const isLyric = rows.every(({ text }) => hasHanzi(text)) ? isMostlyHanzi : hasHanzi;
  const lyricRows = rows.filter(({ text }) => isLyric(text));
  return lyricRows.length > 0 ? lyricRows : rows;
}

/** Sorts the rows that make up one line into lyric, translation and omitted text. */
export function assignRoles(sourceRows: TimedRow[]): RowRoles {
  // Text copied from a web page has no-break spaces, at which a line would not wrap.
  const trimmedRows = sourceRows
    .map((row) => ({ ...row, text: row.text.replaceAll('\u00a0', ' ') }))
    .map((row) => ({ ...row, ...trimTimedText(row) }));
  const [creditRows, textRows] = partition(trimmedRows, ({ text }) => isCredit(text));
  const rows = textRows
    .map((row) => ({ ...row, ...trimTimedText(row, getDuetPrefixLength(row.text)) }))
    .filter(({ text }) => text !== '');

  const candidates = rows.some((row) => !row.isTranslation) ? rows.filter((row) => !row.isTranslation) : rows;
  const lyricRows = selectLyricRows(candidates);
  const lyric = joinTimedTexts(lyricRows).text;
  assertTextLength(lyric, limits.lineLength, lyricRows[0]?.fileLine);
  const lyricRowSet = new Set(lyricRows);
  const [pinyinRows, translationRows] = partition(
    rows.filter((row) => !lyricRowSet.has(row)),
    (row) => !row.isTranslation && isToneMarkedPinyin(row.text, lyric),
  );
  const translation = joinTimedTexts(translationRows).text;
  assertTextLength(translation, limits.translationLength, translationRows[0]?.fileLine);
  return {
    lyricRows,
    translation,
    omittedRows: [...omitRows(creditRows, 'credit'), ...omitRows(pinyinRows, 'pinyin')],
  };
}

function groupByStart(rows: TimedRow[]): [number, TimedRow[]][] {
  const groups = new Map<number, TimedRow[]>();
  for (const row of rows) {
    const group = groups.get(row.startMs) ?? [];
    group.push(row);
    groups.set(row.startMs, group);
  }
  return [...groups].sort(([left], [right]) => left - right);
}

/** `offsetMs` is subtracted from every time. */
export function assembleLines(rows: TimedRow[], offsetMs = 0): AssembledLines {
  assertRowCount(rows.length);
  const applyOffset = (timeMs: number): number => Math.max(timeMs - offsetMs, 0);
  const groups = groupByStart(rows);
  const lines: ImportedLine[] = [];
  const omittedRows: OmittedRow[][] = [];

  groups.forEach(([groupStartMs, groupRows], index) => {
    const roles = assignRoles(groupRows);
    omittedRows.push(roles.omittedRows);
    if (roles.lyricRows.length === 0) return;

    const groupEndMs = roles.lyricRows.at(-1)?.endMs ?? groups[index + 1]?.[0] ?? null;
    const startMs = applyOffset(groupStartMs);
    const endMs = groupEndMs === null ? null : applyOffset(groupEndMs);
    const { text, marks } = joinTimedTexts(roles.lyricRows);
    const shiftedMarks = marks.map((mark) => ({ ...mark, timeMs: applyOffset(mark.timeMs) }));
    const segments = createSegments({ text, marks: shiftedMarks }, startMs, endMs);
    lines.push({
      startMs,
      endMs,
      hanzi: text,
      ...(roles.translation !== '' && { translation: roles.translation }),
      ...(segments && { segments }),
    });
  });
  return { lines, omittedRows: uniqBy(omittedRows.flat(), ({ line, text }) => `${line} ${text}`) };
}
