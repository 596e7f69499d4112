import { limits } from '@/lib/api/limits.generated';
import type { Schemas } from '@/lib/api/types';
import { countCharacters } from '@/lib/count-characters';
import { getLanguage, type Translate } from '@/lib/i18n';

import type { Draft, DraftContent } from './draft-types';
import { formatTimestamp, getLineRange } from './timing-edits';

type ServerProblem = Schemas['DraftProblem'];

export interface Problem {
  code: ServerProblem['code'] | 'too_long';
  field: ServerProblem['field'] | 'credit' | 'translationEs';
  /** Lazy, because a long song can have a thousand problems and shows only a few. */
  getMessage: () => string;
  lineId?: string;
  lineNumber?: number;
}

export const characterLimitByField = {
  title: limits.songTitleLength,
  titleHanzi: limits.songTitleLength,
  artist: limits.artistLength,
  credit: limits.creditLength,
  hanzi: limits.lineLength,
  translationEn: limits.translationLength,
  translationEs: limits.translationLength,
};

type TextFieldName = keyof typeof characterLimitByField;

function describeProblem(
  { code, field, params, lineNumber = 0 }: ServerProblem,
  draft: Draft,
  t: Translate,
): string {
  switch (code) {
    case 'required':
      return t(`songEditor.required.${field}`);
    case 'overlap': {
      const { otherLineNumber = 0 } = params;
      const otherEndMs = getLineRange(draft.lines, otherLineNumber - 1, draft.durationMs ?? 0)?.endMs ?? 0;
      const overlapMs = otherEndMs - (draft.lines[lineNumber - 1]?.startMs ?? 0);
      return t('songEditor.problems.overlap', {
        seconds: (overlapMs / 1000).toLocaleString(getLanguage()),
        number: otherLineNumber,
      });
    }
    case 'past_audio_end':
      return t('songEditor.problems.past_audio_end', { time: formatTimestamp(params.durationMs ?? 0) });
    default:
      return t(`songEditor.problems.${code}`, { text: params.text ?? '' });
  }
}

/** The server refuses to save overlong text, so it cannot report it as a problem of the saved draft. */
function listLengthProblems(texts: Partial<Record<TextFieldName, string>>, t: Translate): Problem[] {
  return (Object.keys(characterLimitByField) as TextFieldName[]).flatMap((field) => {
    const [text, limit] = [texts[field]?.trim() ?? '', characterLimitByField[field]];
    const isTooLong = text.length > limit && countCharacters(text) > limit;
    return isTooLong ? { code: 'too_long', field, getMessage: () => t('common.tooLong', { limit }) } : [];
  });
}

/** Everything that blocks publishing: overlong text in `content`, then the problems of the saved `draft`. */
export function listProblems(draft: Draft, content: DraftContent, t: Translate): Problem[] {
  return [
    ...listLengthProblems(content.details, t),
    ...content.lines.flatMap((line, index) =>
      listLengthProblems(line, t).map((problem) => ({ ...problem, lineId: line.id, lineNumber: index + 1 })),
    ),
    ...draft.problems.map((problem) => ({
      ...problem,
      getMessage: () => describeProblem(problem, draft, t),
    })),
  ];
}

export function findProblemMessage(problems: Problem[], field: Problem['field']): string | undefined {
  return problems.find((problem) => problem.field === field)?.getMessage();
}

export function listLineProblems(problems: Problem[], lineId: string): Problem[] {
  return problems.filter((problem) => problem.lineId === lineId);
}

export function isTimingProblem({ field }: Problem): boolean {
  return field === 'startMs' || field === 'endMs';
}
