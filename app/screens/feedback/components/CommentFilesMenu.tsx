import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ActionList } from '@components/ActionList';
import { useApi } from '@features/api/hooks';

interface Props {
  visible: boolean;
  version: { id: string; number: number };
  onClose: () => void;
}

const icons = { csv: 'grid-outline', resolve: 'film-outline', premiere: 'film-outline' } as const;

export function CommentFilesMenu({ visible, version: { id, number }, onClose }: Props) {
  const { t } = useTranslation(['feedback', 'common']);
  const { data, error } = useApi('GET /versions/:id/comment-files', { params: { id } }, { enabled: visible });
  return (
    <ActionList
      visible={visible}
      title={t('files.title')}
      message={error?.message ?? (data ? t('files.hint', { number }) : t('common:loading'))}
      onClose={onClose}
      actions={(data?.items ?? []).map(({ format, url }) => ({
        label: t(`files.${format}`),
        hint: t(`files.${format}Hint`),
        icon: icons[format],
        disabled: !!error,
        onPress: () => void Linking.openURL(url),
      }))}
    />
  );
}
