import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { differsFromAccount, hasUnsavedEdits, type Draft } from '@core/drafts/draft';
import { sameData } from '@core/sameData';
import { deviceStorage, readStored, writeStored } from '@data/deviceStorage';
import { onSignOut } from '@features/auth/session';
import { onOtherTabWrite } from './onOtherTabWrite';

export interface StoredDraft extends Draft {
  title: string;
  openedAt: number;
}

interface DraftsState {
  /** Whose drafts have been read from the device. */
  userId?: string;
  byProject: Record<string, StoredDraft | undefined>;
  /** The device would not keep the last change, which so lasts only until the app closes. */
  storageRefused: boolean;
}

export const useDrafts = create<DraftsState>(() => ({ byProject: {}, storageRefused: false }));

export const draftOf = (projectId: string) => useDrafts.getState().byProject[projectId];

// With the user in the key, drafts outlast an expired session without passing to the next person.
const prefixOf = (userId: string | undefined) => `draft:${userId}:`;
const spareDrafts = 20;

const hold = (projectId: string, draft: StoredDraft | undefined) =>
  useDrafts.setState(({ byProject }) => ({ byProject: { ...byProject, [projectId]: draft } }));

/** Resolves once the device has the draft. */
export async function putDraft(projectId: string, draft: StoredDraft): Promise<void> {
  hold(projectId, draft);
  const kept = await writeStored(prefixOf(useDrafts.getState().userId) + projectId, draft);
  if (kept === useDrafts.getState().storageRefused) useDrafts.setState({ storageRefused: !kept });
}

export async function changeDraft(projectId: string, change: (draft: Draft) => Draft): Promise<void> {
  const draft = draftOf(projectId);
  const changed = draft && change(draft);
  if (draft && changed !== draft) await putDraft(projectId, { ...draft, ...changed });
}

async function forgetDraft(projectId: string): Promise<void> {
  hold(projectId, undefined);
  await deviceStorage.removeItem(prefixOf(useDrafts.getState().userId) + projectId);
}

const holdsNoWork = (draft: Draft) => draft.saves.length === 0 && !hasUnsavedEdits(draft);

/** True if signing out now would lose edits that the server has not heard of. */
export const hasUnsentWork = (): boolean =>
  Object.values(useDrafts.getState().byProject).some(
    (draft) => draft && (draft.saves.length > 0 || (hasUnsavedEdits(draft) && differsFromAccount(draft))),
  );

async function readDrafts(prefix: string): Promise<[projectId: string, StoredDraft][]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const entries = keys
    .filter((key) => key.startsWith(prefix))
    .map(async (key): Promise<[string, StoredDraft][]> => {
      const draft = await readStored<StoredDraft>(key);
      return draft ? [[key.slice(prefix.length), draft]] : [];
    });
  return (await Promise.all(entries)).flat();
}

/** Loads a user's drafts, and keeps them in step with the browser's other tabs. Returns what unloads them. */
export function loadDrafts(userId: string): () => void {
  const prefix = prefixOf(userId);
  let loaded = true;

  void readDrafts(prefix).then((entries) => {
    if (!loaded) return;
    useDrafts.setState({ userId, byProject: Object.fromEntries(entries) });
    // Untouched drafts only let a project open offline, so the oldest make room.
    const untouched = entries
      .filter(([, draft]) => holdsNoWork(draft))
      .sort(([, a], [, b]) => b.openedAt - a.openedAt);
    for (const [projectId] of untouched.slice(spareDrafts)) void forgetDraft(projectId);
  });

  const stopSharing = onOtherTabWrite(async (key) => {
    const draft = key.startsWith(prefix) && (await readStored<StoredDraft>(key));
    if (!draft || !loaded) return;
    const projectId = key.slice(prefix.length);
    const { timeline, arrivals } = draftOf(projectId) ?? draft;
    // To this tab's Undo, that is work from elsewhere.
    hold(projectId, { ...draft, arrivals: arrivals + Number(!sameData(timeline, draft.timeline)) });
  });
  const stopClearing = onSignOut(() =>
    Promise.all(Object.keys(useDrafts.getState().byProject).map(forgetDraft)),
  );

  return () => {
    loaded = false;
    stopSharing();
    stopClearing();
    useDrafts.setState({ userId: undefined, byProject: {} });
  };
}
