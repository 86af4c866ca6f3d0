import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@components/toast';
import type { MediaAsset } from '@core/api/media.routes';
import { clipRefusal, insertClip, replaceFootage, wholeClip } from '@core/editing/arrange';
import { setMusic } from '@core/editing/music';
import { errorMessage } from '@features/api/ApiError';
import { refreshQueries } from '@features/api/queryClient';
import type { PickedFile } from '@features/uploads/pickedFile';
import { pickAudio, pickVideo, pickVideos } from '@features/uploads/pickers';
import { uploadFile, type UploadProgress } from '@features/uploads/uploadFile';
import { i18n } from '@i18n/i18n';
import { newItemId } from '../commands';
import type { EditorSession } from '../editorContext';

const pickers = { add: pickVideos, replace: pickVideo, music: pickAudio };
type Purpose = keyof typeof pickers;

interface Import {
  file: PickedFile;
  purpose: Purpose;
}

export interface Importer {
  busy: boolean;
  choose: (purpose: Purpose) => void;
  take: (imports: Import[]) => void;
  cancel: () => void;
}

export type ImportState = { name: string; progress: UploadProgress } | { error: string } | undefined;

function place({ store, commands }: EditorSession, asset: MediaAsset, purpose: Purpose) {
  const { settled, selection, edit, undo } = store.getState();
  if (purpose === 'music') return edit((timeline) => setMusic(timeline, asset.id));

  const clip = wholeClip(settled, newItemId(), asset.id, asset.durationMs ?? 0);
  if (purpose === 'replace') {
    edit((timeline) => replaceFootage(timeline, clip, (asset.width ?? 1) / (asset.height ?? 1)));
    return showToast(i18n.t('editor:cut.replaced'), {
      action: { label: i18n.t('editor:undo'), onPress: undo },
    });
  }
  const index = settled.clips.findIndex(({ id }) => id === selection?.id) + 1 || settled.clips.length;
  const refusal = clipRefusal(settled, clip) ?? 'too_long';
  commands.attempt((timeline) => insertClip(timeline, clip, index), refusal, { kind: 'clip', id: clip.id });
  commands.showClip(clip.id);
}

/** Uploads videos or a track in turn while editing goes on, and puts each on the timeline when it is ready. */
export function useImporter(session: EditorSession) {
  const { t } = useTranslation('editor');
  const [state, setState] = useState<ImportState>();
  const current = useRef<AbortController>(undefined);
  const busy = !!state && 'progress' in state;
  useEffect(() => () => current.current?.abort(), []);

  const importer = useMemo((): Importer => {
    async function importOne({ file, purpose }: Import, signal: AbortSignal) {
      const onProgress = (progress: UploadProgress) =>
        !signal.aborted && setState({ name: file.name, progress });
      onProgress({ phase: 'sending', share: 0 });
      const kind = purpose === 'music' ? 'audio' : 'video';
      const asset = await uploadFile(file, { kind, projectId: session.projectId, onProgress, signal });
      await refreshQueries();
      if (!signal.aborted) place(session, asset, purpose);
    }

    async function take(imports: Import[]) {
      if (busy) return showToast(t('import.busy'));
      const { signal } = (current.current = new AbortController());
      const failures: string[] = [];
      for (const each of imports) {
        await importOne(each, signal).catch((error: unknown) => {
          const reason = errorMessage(error);
          failures.push(imports.length > 1 ? t('import.leftOut', { name: each.file.name, reason }) : reason);
        });
        if (signal.aborted) return;
      }
      setState(failures.length > 0 ? { error: failures.join('\n') } : undefined);
    }

    return {
      busy,
      take,
      async choose(purpose) {
        const files = [(await pickers[purpose]()) ?? []].flat();
        if (files.length > 0) await take(files.map((file) => ({ file, purpose })));
      },
      cancel() {
        current.current?.abort();
        setState(undefined);
      },
    };
  }, [session, busy, t]);

  return { importer, state };
}
