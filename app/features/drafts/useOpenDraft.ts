import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Project, Version } from '@core/api/projects.routes';
import { canMoveOn, startDraft, withNewestVersion } from '@core/drafts/draft';
import { isOnline, onOnlineChange } from '@data/connectivity';
import { changeDraft, draftOf, putDraft, useDrafts } from './draftStore';
import { syncDraft } from './draftSync';
import { parseVersion } from './parseVersion';

const patienceMs = 1500;

/**
 * Keeps a project's draft current while it is being edited, and says when it is ready to show.
 * A draft that is already on the device needs neither `project` nor `newest`, so it opens offline.
 */
export function useOpenDraft(
  projectId: string,
  project: Project | undefined,
  newest: Version | undefined,
  /** `project` has come from the server, and not from the device's cache. */
  isFresh: boolean,
): boolean {
  const loaded = useDrafts((state) => state.userId !== undefined);
  const exists = useDrafts((state) => state.byProject[projectId] !== undefined);
  const outdated = useDrafts((state) => {
    const draft = state.byProject[projectId];
    return draft && newest && canMoveOn(draft, newest.number);
  });
  const [synced, setSynced] = useState(false);
  const [caughtUp, setCaughtUp] = useState(false);
  if (!caughtUp && synced && isFresh && newest && !outdated) setCaughtUp(true);
  const title = project?.title;

  useEffect(() => {
    if (!loaded || title === undefined) return;
    const draft = draftOf(projectId) ?? (newest && startDraft(parseVersion(newest)));
    if (draft) void putDraft(projectId, { ...draft, title, openedAt: Date.now() });
  }, [loaded, projectId, title, newest]);

  useEffect(() => {
    if (outdated && newest)
      void changeDraft(projectId, (draft) => withNewestVersion(draft, parseVersion(newest)));
  }, [projectId, newest, outdated]);

  useEffect(() => {
    if (!exists) return;
    const catchUp = () => syncDraft(projectId, { fetchFirst: true });
    // Waiting a moment for newer work spares the user a picture that changes under them.
    const patience = setTimeout(() => setCaughtUp(true), isOnline() ? patienceMs : 0);
    void catchUp().then(() => setSynced(true));
    const stopWatching = onOnlineChange((online) => online && catchUp());
    const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    return () => {
      clearTimeout(patience);
      stopWatching();
      appState.remove();
    };
  }, [projectId, exists]);

  return exists && caughtUp;
}
