import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import type { Draft } from './draft-types';

export function fetchDraft(id: string): Promise<Draft> {
  return callApi((api) => api.GET('/editor/songs/{id}', { params: { path: { id } } }));
}

export function putDraft(id: string, body: Schemas['DraftSave']): Promise<Draft> {
  return callApi((api) => api.PUT('/editor/songs/{id}', { params: { path: { id } }, body }));
}

export function publishDraft(id: string, revision: number): Promise<Draft> {
  return callApi((api) =>
    api.POST('/editor/songs/{id}/publish', { params: { path: { id } }, body: { revision } }),
  );
}
