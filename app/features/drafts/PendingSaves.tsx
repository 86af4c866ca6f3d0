import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import { onOnlineChange } from '@data/connectivity';
import { useSession } from '@features/auth/session';
import { changeText } from '@i18n/changeText';
import { loadDrafts, useDrafts } from './draftStore';
import { stopSyncing, syncAllDrafts, useSaveOutcomes } from './draftSync';

const dismiss = () => useSaveOutcomes.setState(({ untold }) => ({ untold: untold.slice(1) }));

function useDraftDelivery() {
  const userId = useSession((session) => session.user?.id);
  const loaded = useDrafts((state) => state.userId !== undefined);
  useEffect(() => (userId ? loadDrafts(userId) : undefined), [userId]);

  useEffect(() => {
    if (!loaded) return;
    syncAllDrafts();
    const stopWatching = onOnlineChange((online) => online && syncAllDrafts());
    // Leaving the app may be the last chance to hand work to the next device.
    const appState = AppState.addEventListener('change', syncAllDrafts);
    return () => {
      stopWatching();
      appState.remove();
      stopSyncing();
    };
  }, [loaded]);
}

/** Sends queued saves whenever the server can be reached, on any screen, and says what became of them. */
export function PendingSaves() {
  const { t } = useTranslation(['editor', 'common']);
  useDraftDelivery();
  const outcome = useSaveOutcomes(({ untold }) => untold[0]);
  const plainSave = outcome && 'version' in outcome && !outcome.version.merge ? outcome : undefined;

  useEffect(() => {
    if (!plainSave) return;
    showToast(t('save.saved', { number: plainSave.version.number }));
    dismiss();
  }, [plainSave, t]);

  if (!outcome || plainSave) return null;
  const frame = {
    visible: true,
    waits: true,
    onClose: dismiss,
    buttons: [<Button key="close" label={t('common:close')} onPress={dismiss} />],
  };
  if ('refusal' in outcome)
    return (
      <Dialog
        {...frame}
        title={t('save.refused', { title: outcome.title })}
        message={t('save.refusedHint', { reason: outcome.refusal })}
      />
    );
  if ('replaced' in outcome)
    return (
      <Dialog
        {...frame}
        title={t('save.devicesMerged')}
        message={t('save.devicesMergedHint', { title: outcome.title })}
      >
        {outcome.replaced.map((change, index) => (
          <Text key={index}>• {changeText(change)}</Text>
        ))}
      </Dialog>
    );

  const { number, merge } = outcome.version;
  const words = {
    title: outcome.title,
    onto: merge?.ontoNumber,
    name: merge?.authorName ?? t('save.someone'),
  };
  const clashes = merge?.clashes ?? [];
  return (
    <Dialog
      {...frame}
      title={t('save.saved', { number })}
      message={t(clashes.length ? 'save.mergedWithClashes' : 'save.merged', words)}
    >
      {clashes.map((clash, index) => (
        <Text key={index}>• {clash}</Text>
      ))}
      {merge?.displaced.map((text, index) => (
        <Text key={index}>{t('save.displaced', { text })}</Text>
      ))}
    </Dialog>
  );
}
