import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { ProgressBar } from '@components/ProgressBar';
import type { ImportState } from '../hooks/useImporter';

export function ImportBanner({ state, onCancel }: { state: ImportState; onCancel: () => void }) {
  const { t } = useTranslation(['editor', 'common']);
  if (!state) return null;
  if ('error' in state)
    return (
      <Banner strip tone="danger" icon="alert-circle-outline" message={state.error} onClose={onCancel} />
    );
  const message = t(`import.${state.progress.phase}`, { name: state.name });
  return (
    <View>
      <Banner
        strip
        icon="cloud-upload-outline"
        message={message}
        action={{ label: t('common:cancel'), onPress: onCancel }}
      />
      <ProgressBar progress={state.progress.share} label={message} />
    </View>
  );
}
