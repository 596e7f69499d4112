import { hasHanzi } from '../../text/hanzi.js';
import { type AssembledLines, assignRoles } from './assemble-lines.js';
import type { ImportedLine, OmittedRow } from './lyric-file-schemas.js';
import { removeIdTags } from './parse-lrc.js';
import { isCredit, isMostlyHanzi, isSectionLabel } from './row-classification.js';
import { splitLines, type TimedRow } from './timed-text.js';

/** A lyric, its pinyin and its translation. */
const MAX_GROUP_SIZE = 3;

function isHanziRow(row: TimedRow | undefined): boolean {
  return row !== undefined && hasHanzi(row.text);
}

/**
 * With no times to pair rows by, a Latin row is a translation only when most hanzi rows have one next to
 * them. Otherwise it is a line sung in English.
 */
function groupRows(rows: TimedRow[]): TimedRow[][] {
  if (!rows.some(({ text }) => isMostlyHanzi(text))) return rows.map((row) => [row]);
  const hanziRowCount = rows.filter(isHanziRow).length;
  const isLatinFirst = !isHanziRow(rows[0]) && isHanziRow(rows.at(-1));
  const orderedRows = isLatinFirst ? rows.toReversed() : rows;
  const groups: TimedRow[][] = [];
  for (const row of orderedRows) {
    const group = groups.at(-1);
    const isOpen =
      group && group.length < MAX_GROUP_SIZE && isHanziRow(group[0]) && !assignRoles(group).translation;
    if (isOpen && !isHanziRow(row)) group.push(row);
    else groups.push([row]);
  }
  const isBilingual = groups.filter((group) => group.length > 1).length > hanziRowCount / 2;
  if (!isBilingual) return rows.map((row) => [row]);
  return isLatinFirst ? groups.toReversed() : groups;
}

export function parsePlainText(text: string): AssembledLines {
  const omittedRows: OmittedRow[] = [];
  const rows: TimedRow[] = [];
  splitLines(text).forEach((line, index) => {
    const row = { text: removeIdTags(line.trim()), marks: [], fileLine: index + 1, startMs: 0, endMs: null };
    if (isCredit(row.text)) omittedRows.push({ line: row.fileLine, text: row.text, reason: 'credit' });
    else if (isSectionLabel(row.text))
      omittedRows.push({ line: row.fileLine, text: row.text, reason: 'comment' });
    else if (row.text !== '') rows.push(row);
  });

  const lines: ImportedLine[] = [];
  for (const { lyricRows, translation, omittedRows: pinyinRows } of groupRows(rows).map(assignRoles)) {
    omittedRows.push(...pinyinRows);
    const hanzi = lyricRows[0]?.text;
    if (hanzi) lines.push({ startMs: null, endMs: null, hanzi, ...(translation !== '' && { translation }) });
  }
  return { lines, omittedRows };
}
