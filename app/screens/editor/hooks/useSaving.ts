import { useTranslation } from 'react-i18next';
import { confirm } from '@components/confirm';
import { showToast } from '@components/toast';
import { hasUnsavedEdits, lastSaved } from '@core/drafts/draft';
import { isOnline } from '@data/connectivity';
import { draftOf } from '@features/drafts/draftStore';
import { saveDraft } from '@features/drafts/draftSync';
import { useAppNavigation } from '@features/routing/routes';
import type { EditorSession } from '../editorContext';

export function useSaving({ projectId, store }: EditorSession) {
  const { t } = useTranslation('editor');
  const navigation = useAppNavigation();

  /** True once every edit is in a version. */
  async function save(note?: string): Promise<boolean> {
    store.getState().settle();
    await saveDraft(projectId, note);
    const draft = draftOf(projectId);
    if (draft?.saves.length) showToast(t(isOnline() ? 'save.delayed' : 'save.queued'));
    return !!draft && draft.saves.length === 0 && !hasUnsavedEdits(draft);
  }

  /** Links and exports are made of versions, so an unsaved edit would silently be missing from them. */
  async function openWithSavedWork(screen: 'Share' | 'Export') {
    store.getState().settle();
    const draft = draftOf(projectId);
    if (draft && hasUnsavedEdits(draft)) {
      const question = {
        title: t('save.firstTitle'),
        message: t(`save.first${screen}`),
        confirmLabel: t('save.andContinue'),
      };
      if (!(await confirm(question)) || !(await save())) return;
    } else if (draft?.saves.length && !(await save())) return;
    navigation.navigate(screen, { projectId });
  }

  /** As an edit, so that Undo brings the work back. */
  function discard() {
    const draft = draftOf(projectId);
    if (draft) store.getState().edit(() => lastSaved(draft));
  }

  return { save, discard, openWithSavedWork };
}
