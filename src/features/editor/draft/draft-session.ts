import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { getErrorCode } from '@/lib/api/api-error';
import type { Schemas } from '@/lib/api/types';
import { createSerialRunner } from '@/lib/serial-runner';

import { fetchDraft, publishDraft, putDraft } from './draft-api';
import { type DraftBackup, readBackup, writeBackup } from './draft-backup';
import { applyPatch, createPatch, indexLinesById, isDeepEqual } from './draft-patch';
import {
  type Draft,
  type DraftContent,
  type DraftDetails,
  type DraftLine,
  toDraftContent,
} from './draft-types';
import { adoptGeneratedTokens } from './token-edits';

export const AUTOSAVE_DELAY_MS = 1000;
const MAX_UNDO_COUNT = 100;

export interface DraftState {
  /** The server's last response, for status, media and problems. */
  draft: Draft;
  content: DraftContent;
  /** The same object as `content` exactly when nothing is left to save. */
  savedContent: DraftContent;
  undoStack: DraftContent[];
  saveError: unknown;
}

// One queue serves every session, so that reopening a draft waits for the save that leaving it started.
const enqueueRequest = createSerialRunner();

export function selectIsSaved({ content, savedContent }: DraftState): boolean {
  return content === savedContent;
}

export function selectHasConflict({ saveError }: DraftState): boolean {
  return getErrorCode(saveError) === 'draft_stale';
}

/** Loads the draft, with the changes that an earlier session could not save. */
export function openDraftSession(draftId: string, backupKey: string): Promise<DraftSession> {
  return enqueueRequest(async () => {
    const [draft, backup] = await Promise.all([fetchDraft(draftId), readBackup(backupKey)]);
    return new DraftSession(draft, backupKey, backup);
  });
}

/** One opening of a draft: edits, undo and autosave. Its requests run one at a time. */
export class DraftSession {
  readonly draftId: string;
  readonly store: StoreApi<DraftState>;
  private readonly editSessionId: string;
  private revision: number;
  private lastUndoGroup: string | undefined;
  private autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  /** Lines whose tokens went out in a save that may or may not have arrived. */
  private readonly unconfirmedLineIds = new Set<string>();

  constructor(
    draft: Draft,
    private readonly backupKey: string,
    backup: DraftBackup | null,
  ) {
    const savedContent = toDraftContent(draft);
    const content = backup ? applyPatch(savedContent, backup.patch) : savedContent;
    const isRestored = backup !== null && content !== savedContent;
    this.draftId = draft.id;
    this.revision = isRestored ? backup.revision : draft.revision;
    this.editSessionId = isRestored ? backup.editSessionId : randomUUID();
    this.store = createStore<DraftState>(() => ({
      draft,
      content,
      savedContent,
      undoStack: [],
      saveError: null,
    }));
  }

  editDetails(changes: Partial<DraftDetails>, undoGroup?: string): void {
    const { details, lines } = this.store.getState().content;
    this.commitEdit({ details: { ...details, ...changes }, lines }, undoGroup);
  }

  /** Consecutive edits with the same `undoGroup`, such as keystrokes in one field, undo together. */
  editLines(update: (lines: DraftLine[]) => DraftLine[], undoGroup?: string): void {
    const { details, lines } = this.store.getState().content;
    this.commitEdit({ details, lines: update(lines) }, undoGroup);
  }

  undoEdit(): void {
    const { undoStack } = this.store.getState();
    const content = undoStack.at(-1);
    if (!content) return;
    this.lastUndoGroup = undefined;
    this.store.setState({ content, undoStack: undoStack.slice(0, -1) });
    this.scheduleSave();
  }

  /** Saves at once. Never rejects: a failure is in `saveError`, and the changes are in the backup. */
  async saveChanges(): Promise<void> {
    clearTimeout(this.autosaveTimer);
    this.autosaveTimer = undefined;
    void this.backUpChanges();
    await this.runAfterSave(() => Promise.resolve()).catch(() => undefined);
  }

  /** Sends a request that needs the server to have every change. Rejects if saving fails. */
  runAfterSave<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    return enqueueRequest(async () => {
      await this.sendChanges();
      return sendRequest().catch((error: unknown) => {
        if (getErrorCode(error) === 'draft_stale') this.store.setState({ saveError: error });
        throw error;
      });
    });
  }

  /** Lets the server change the content. Edits made in the meantime stay on top of its result. */
  runServerEdit<Result extends { draft: Draft }>(
    sendEdit: (revision: number, content: DraftContent) => Promise<Result>,
    undoGroup?: string,
  ): Promise<Result> {
    return this.runAfterSave(async () => {
      const result = await sendEdit(this.revision, this.store.getState().savedContent);
      this.pushUndoStep(undoGroup);
      this.adoptRevision(result.draft, 'merge');
      return result;
    });
  }

  publishSong(): Promise<void> {
    return this.runAfterSave(async () => {
      this.store.setState({ draft: await publishDraft(this.draftId, this.revision) });
    });
  }

  /** Reloads status, media and problems, and leaves the content alone. */
  refreshDraft(): Promise<void> {
    return enqueueRequest(async () => this.store.setState({ draft: await fetchDraft(this.draftId) }));
  }

  resolveConflict(resolution: 'merge' | 'discard'): Promise<void> {
    return enqueueRequest(async () => {
      const draft = await fetchDraft(this.draftId);
      // Undo can bring discarded changes back.
      if (resolution === 'discard') this.pushUndoStep();
      // A step that lacked the other editor's changes would remove them when it is undone.
      this.store.setState(({ undoStack, savedContent }) => ({
        undoStack: undoStack.map((step) =>
          applyPatch(toDraftContent(draft), createPatch(savedContent, step)),
        ),
      }));
      this.adoptRevision(draft, resolution);
    });
  }

  private commitEdit(nextContent: DraftContent, undoGroup?: string): void {
    if (isDeepEqual(this.store.getState().content, nextContent)) return;
    this.pushUndoStep(undoGroup);
    this.store.setState({ content: nextContent });
    this.scheduleSave();
  }

  private pushUndoStep(undoGroup?: string): void {
    if (undoGroup !== undefined && undoGroup === this.lastUndoGroup) return;
    this.lastUndoGroup = undoGroup;
    this.store.setState(({ undoStack, content }) => ({
      undoStack: [...undoStack, content].slice(-MAX_UNDO_COUNT),
    }));
  }

  private adoptRevision(draft: Draft, resolution: 'merge' | 'discard'): void {
    const state = this.store.getState();
    const savedContent = toDraftContent(draft);
    const patch = createPatch(state.savedContent, state.content);
    const content = resolution === 'merge' ? applyPatch(savedContent, patch) : savedContent;
    this.revision = draft.revision;
    this.unconfirmedLineIds.clear();
    this.store.setState({ draft, content, savedContent, saveError: null });
    void this.saveChanges();
  }

  // Later edits do not restart the timer, so continuous typing is saved too.
  private scheduleSave(): void {
    this.autosaveTimer ??= setTimeout(() => void this.saveChanges(), AUTOSAVE_DELAY_MS);
  }

  private backUpChanges(): Promise<void> {
    const { content, savedContent } = this.store.getState();
    if (content === savedContent) return writeBackup(this.backupKey, null);
    const { revision, editSessionId } = this;
    return writeBackup(this.backupKey, {
      revision,
      editSessionId,
      patch: createPatch(savedContent, content),
    });
  }

  /** Omits the tokens that the server has or can generate; those of 500 lines can exceed its body limit. */
  private createLineInputs({ content, savedContent }: DraftState): Schemas['DraftLineInput'][] {
    const savedLineById = indexLinesById(savedContent.lines);
    return content.lines.map(({ tokens, ...line }) => {
      const savedTokens = savedLineById.get(line.id)?.tokens ?? [];
      const hasCorrection = [...tokens, ...savedTokens].some(({ isCorrected }) => isCorrected);
      if (hasCorrection && !isDeepEqual(tokens, savedTokens)) this.unconfirmedLineIds.add(line.id);
      return this.unconfirmedLineIds.has(line.id) ? { ...line, tokens } : line;
    });
  }

  private async sendChanges(): Promise<void> {
    const state = this.store.getState();
    if (selectHasConflict(state)) throw state.saveError;
    if (selectIsSaved(state) && state.saveError === null) return;
    const { revision, editSessionId } = this;
    const body = { revision, editSessionId, ...state.content.details, lines: this.createLineInputs(state) };
    const draft = await putDraft(this.draftId, body).catch((error: unknown) => {
      this.store.setState({ saveError: error });
      throw error;
    });

    // Only tokens are taken from the response: its trimmed text would replace what is being typed.
    const addTokens = ({ details, lines }: DraftContent): DraftContent => ({
      details,
      lines: adoptGeneratedTokens(lines, draft.lines),
    });
    const savedContent = addTokens(state.content);
    const { content } = this.store.getState();
    this.revision = draft.revision;
    this.unconfirmedLineIds.clear();
    this.store.setState({
      draft,
      savedContent,
      content: content === state.content ? savedContent : addTokens(content),
      saveError: null,
    });
    await this.backUpChanges();
  }
}
