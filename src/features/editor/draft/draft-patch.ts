import { replaceEqualDeep } from '@tanstack/react-query';

import type { DraftContent, DraftDetails, DraftLine } from './draft-types';

/** One editor's changes, in a form that applies to any revision of the draft. */
export interface DraftPatch {
  details: Partial<DraftDetails>;
  /** `line` restores a line that the target lacks; `previousLineId` positions it. */
  lineChanges: { line: DraftLine; fields: Partial<DraftLine>; previousLineId: string | null }[];
  deletedLineIds: string[];
}

export function isDeepEqual(left: unknown, right: unknown): boolean {
  return replaceEqualDeep(left, right) === left;
}

function pickChangedFields<Fields extends object>(base: Fields | undefined, next: Fields): Partial<Fields> {
  const keys = Object.keys({ ...base, ...next }) as (keyof Fields)[];
  const changedKeys = keys.filter((key) => !isDeepEqual(base?.[key], next[key]));
  return Object.fromEntries(changedKeys.map((key) => [key, next[key]])) as Partial<Fields>;
}

export function indexLinesById(lines: DraftLine[]): Map<string, DraftLine> {
  return new Map(lines.map((line) => [line.id, line]));
}

export function createPatch(base: DraftContent, next: DraftContent): DraftPatch {
  const baseLineById = indexLinesById(base.lines);
  const nextLineById = indexLinesById(next.lines);
  return {
    details: pickChangedFields(base.details, next.details),
    lineChanges: next.lines.flatMap((line, index) => {
      const fields = pickChangedFields(baseLineById.get(line.id), line);
      if (Object.keys(fields).length === 0) return [];
      // The server generates a restored line's tokens, and they would triple the size of a backup.
      return { line: { ...line, tokens: [] }, fields, previousLineId: next.lines[index - 1]?.id ?? null };
    }),
    deletedLineIds: base.lines.map(({ id }) => id).filter((id) => !nextLineById.has(id)),
  };
}

/** Where the patch and `target` changed the same field, the patch wins. */
export function applyPatch(target: DraftContent, patch: DraftPatch): DraftContent {
  const deletedLineIds = new Set(patch.deletedLineIds);
  const lines = target.lines.filter(({ id }) => !deletedLineIds.has(id));

  for (const { line, fields, previousLineId } of patch.lineChanges) {
    const index = lines.findIndex(({ id }) => id === line.id);
    if (index >= 0) {
      lines[index] = { ...line, ...lines[index], ...fields };
      continue;
    }
    const previousIndex = lines.findIndex(({ id }) => id === previousLineId);
    const isPreviousMissing = previousLineId !== null && previousIndex === -1;
    lines.splice(isPreviousMissing ? lines.length : previousIndex + 1, 0, { ...line, ...fields });
  }
  return replaceEqualDeep(target, { details: { ...target.details, ...patch.details }, lines });
}
