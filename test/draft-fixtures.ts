import type { Draft, DraftLine, EditorToken } from '@/features/editor/draft/draft-types';
import type { Schemas } from '@/lib/api/types';

import { createErrorResponse, mockApiRoute } from './fake-api';
import { createToken } from './song-fixtures';

export function createEditorToken(text: string, pinyin = '', isLowConfidence = false): EditorToken {
  return { ...createToken(text, pinyin), isLowConfidence };
}

export function createDraftLine(id: string, overrides: Partial<DraftLine> = {}): DraftLine {
  const { tokens = [createEditorToken('我', 'wǒ'), createEditorToken('还', 'hái', true)] } = overrides;
  const hanzi = tokens.map(({ text }) => text).join('');
  return {
    id,
    startMs: null,
    endMs: null,
    hanzi,
    translationEn: '',
    translationEs: '',
    tokens,
    ...overrides,
  };
}

export function createDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: 'draft-1',
    revision: 1,
    status: 'draft',
    hasUnpublishedChanges: true,
    title: 'Paper Plane',
    titleHanzi: '纸飞机',
    artist: '林小雨',
    genre: 'chart',
    credit: '',
    lines: [],
    audioUrl: '/media/audio.m4a',
    durationMs: 60_000,
    isConverting: false,
    conversionErrorCode: null,
    artworkUrl: '/media/cover.webp',
    ambientColor: '#3B2F6B',
    problems: [],
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** Serves and saves one draft, refusing a stale revision. A line with new text becomes one token. */
export function mockDraftServer(overrides: Partial<Draft> = {}) {
  const server = { draft: createDraft(overrides), isReachable: true };
  mockApiRoute('GET /editor/songs/draft-1', () => server.draft);
  const saveRoute = mockApiRoute('PUT /editor/songs/draft-1', ({ body }) => {
    if (!server.isReachable) throw new TypeError('Network request failed');
    const { revision, editSessionId: _, lines, ...details } = body as Schemas['DraftSave'];
    if (revision !== server.draft.revision) return createErrorResponse(409, 'draft_stale');
    const savedLines = lines.map(({ id = crypto.randomUUID(), ...line }) => {
      const tokens = line.tokens ?? server.draft.lines.find((savedLine) => savedLine.id === id)?.tokens ?? [];
      const isCurrent = tokens.map(({ text }) => text).join('') === line.hanzi;
      return { ...line, id, tokens: isCurrent ? tokens : [createEditorToken(line.hanzi, 'xīn')] };
    });
    server.draft = {
      ...server.draft,
      ...details,
      artist: details.artist.trim(),
      lines: savedLines,
      revision: revision + 1,
    };
    return server.draft;
  });
  return Object.assign(server, { saveRoute });
}
