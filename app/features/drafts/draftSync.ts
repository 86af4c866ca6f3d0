/** Carries drafts to the server: queued saves first, then the unsaved edit and the playhead. */
import { create } from 'zustand';
import type { TimelineChange } from '@core/changes/change';
import {
  differsFromAccount,
  withAccountEdit,
  withSaveConfirmed,
  withSaveQueued,
  withSaveSent,
} from '@core/drafts/draft';
import { timelineSchema } from '@core/timeline/timeline.schema';
import { api } from '@features/api/api';
import { ApiError } from '@features/api/ApiError';
import { refreshQueries } from '@features/api/queryClient';
import type { Answer } from '@features/api/request';
import { newId } from '@utils/newId';
import { changeDraft, draftOf, useDrafts } from './draftStore';
import { parseVersion } from './parseVersion';

type SaveOutcome = { projectId: string; title: string } & (
  { version: Answer<'POST /projects/:id/versions'> } | { refusal: string } | { replaced: TimelineChange[] }
);

/** What became of saves, until the user has been told. */
export const useSaveOutcomes = create<{ untold: SaveOutcome[] }>(() => ({ untold: [] }));
const report = (outcome: SaveOutcome) =>
  useSaveOutcomes.setState(({ untold }) => ({ untold: [...untold, outcome] }));

const quietMs = 1200;
const retryMs = 10_000;
const running = new Map<string, Promise<void>>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const movedPlayheads = new Set<string>();

/** Sending the same thing again would get the same answer. */
const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 409, 429].includes(error.status);

async function readyToSend(projectId: string) {
  await changeDraft(projectId, withSaveSent);
  return draftOf(projectId);
}

async function sendSaves(projectId: string) {
  for (let draft = await readyToSend(projectId); draft?.saves[0]; draft = await readyToSend(projectId)) {
    const { key, timeline, note, sentAfter } = draft.saves[0];
    const { title } = draft;
    try {
      const version = await api('POST /projects/:id/versions', {
        params: { id: projectId },
        body: { baseVersionId: draft.base.id, timeline, note, draftRevision: sentAfter },
        idempotencyKey: key,
      });
      await changeDraft(projectId, (current) => withSaveConfirmed(current, key, parseVersion(version)));
      report({ projectId, title, version });
      void refreshQueries();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The edits stay in the draft, to be put right and saved again.
      await changeDraft(projectId, (current) => ({
        ...current,
        saves: current.saves.filter((save) => save.key !== key),
      }));
      report({ projectId, title, refusal: error.message });
    }
  }
}

async function fetchEdit(projectId: string) {
  const { revision, edit, playheadMs } = await api('GET /projects/:id/draft', { params: { id: projectId } });
  const other = edit && { base: parseVersion(edit.base), timeline: timelineSchema.parse(edit.timeline) };
  const title = draftOf(projectId)?.title ?? '';
  const onReplaced = (replaced: TimelineChange[]) => report({ projectId, title, replaced });
  await changeDraft(projectId, (draft) => {
    const merged = other ? withAccountEdit(draft, revision, other, onReplaced) : draft;
    const keepsPlayhead =
      playheadMs === null || playheadMs === merged.playheadMs || movedPlayheads.has(projectId);
    return keepsPlayhead ? merged : { ...merged, playheadMs };
  });
}

async function sendEdit(projectId: string) {
  const draft = draftOf(projectId);
  if (!draft || draft.saves.length > 0 || !differsFromAccount(draft)) return;
  const { base, timeline, agreed } = draft;
  const { revision } = await api('PUT /projects/:id/draft', {
    params: { id: projectId },
    body: { afterRevision: agreed.revision, baseVersionId: base.id, timeline },
  });
  await changeDraft(projectId, (current) => ({
    ...current,
    agreed: { revision, baseId: base.id, timeline },
  }));
}

async function sendPlayhead(projectId: string) {
  const playheadMs = draftOf(projectId)?.playheadMs;
  if (playheadMs === undefined || !movedPlayheads.has(projectId)) return;
  await api('PUT /projects/:id/playhead', { params: { id: projectId }, body: { playheadMs } });
  if (draftOf(projectId)?.playheadMs === playheadMs) movedPlayheads.delete(projectId);
}

async function exchange(projectId: string, fetchFirst: boolean) {
  // Another device may have saved a part of these edits, and this save moves the account's draft on in turn.
  const isSaving = !!draftOf(projectId)?.saves.length;
  if (isSaving)
    await fetchEdit(projectId).catch((error: unknown) => {
      // The save will meet the same refusal, and report it.
      if (!isRefusal(error)) throw error;
    });
  await sendSaves(projectId);
  if (fetchFirst || isSaving) await fetchEdit(projectId);
  await sendEdit(projectId).catch(async (error) => {
    if (!(error instanceof ApiError && error.status === 409)) throw error;
    await fetchEdit(projectId);
    await sendEdit(projectId);
  });
  await sendPlayhead(projectId);
}

export function syncDraftSoon(projectId: string, delayMs = quietMs): void {
  clearTimeout(timers.get(projectId));
  timers.set(
    projectId,
    setTimeout(() => void syncDraft(projectId), delayMs),
  );
}

/** One exchange at a time for each project. It never fails: what could not be sent is tried again. */
export function syncDraft(projectId: string, { fetchFirst = false } = {}): Promise<void> {
  clearTimeout(timers.get(projectId));
  const turn = (running.get(projectId) ?? Promise.resolve())
    .then(() => draftOf(projectId) && exchange(projectId, fetchFirst))
    .catch((error) => (isRefusal(error) ? undefined : syncDraftSoon(projectId, retryMs)));
  running.set(projectId, turn);
  return turn;
}

export function syncAllDrafts(): void {
  for (const projectId of Object.keys(useDrafts.getState().byProject)) void syncDraft(projectId);
}

export function stopSyncing(): void {
  timers.forEach(clearTimeout);
  movedPlayheads.clear();
  useSaveOutcomes.setState({ untold: [] });
}

export function notePlayhead(projectId: string, playheadMs: number): void {
  if (draftOf(projectId)?.playheadMs === playheadMs) return;
  movedPlayheads.add(projectId);
  void changeDraft(projectId, (draft) => ({ ...draft, playheadMs }));
  syncDraftSoon(projectId);
}

/** The save and its key are on the device before anything is sent, so no crash or lost answer can double it. */
export async function saveDraft(projectId: string, note?: string): Promise<void> {
  await changeDraft(projectId, (draft) => withSaveQueued(draft, newId(), note));
  await syncDraft(projectId);
}
