import { callApi } from '@/lib/api/client';

import type { DraftSession } from '../draft/draft-session';
import type { DraftLine } from '../draft/draft-types';
import { replaceTokens, type TokenCorrection } from '../draft/token-edits';

/** Annotates `lines` again under `corrections`, as one undo step. Each line keeps its earlier corrections. */
export async function correctTokens(
  session: DraftSession,
  lines: DraftLine[],
  corrections: TokenCorrection[],
): Promise<void> {
  const body = {
    lines: lines.map(({ hanzi }) => hanzi),
    previousTokens: lines.map(({ tokens }) => tokens),
    corrections: lines.map(() => corrections),
  };
  const result = await callApi((api) => api.POST('/editor/lyrics/annotate', { body }));
  const tokensByLineId = new Map(lines.map(({ id }, index) => [id, result.lines[index]?.tokens ?? []]));
  session.editLines((currentLines) => replaceTokens(currentLines, tokensByLineId));
}
