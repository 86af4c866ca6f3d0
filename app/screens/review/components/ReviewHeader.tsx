import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionList } from '@components/ActionList';
import { Header } from '@components/Header';
import type { Review, SentVersion } from '@core/review/link.schema';
import { timeAgo } from '@utils/dates';

interface Props {
  review: Review;
  version: SentVersion;
  onShowVersion: (versionId: string) => void;
  onBack?: () => void;
  children: ReactNode;
}

/** The title over the version, which opens the list of versions when there are several. */
export function ReviewHeader({
  review: { title, versions },
  version,
  onShowVersion,
  onBack,
  children,
}: Props) {
  const { t } = useTranslation(['review', 'common']);
  const [choosing, setChoosing] = useState(false);
  const { number } = version;
  const chooser = { label: t('versions.choose', { number }), onPress: () => setChoosing(true) };

  return (
    <>
      <Header
        title={title}
        subtitle={t('common:version', { number })}
        onBack={onBack}
        actions={children}
        chooser={versions.length > 1 ? chooser : undefined}
      />
      <ActionList
        visible={choosing}
        title={t('versions.title')}
        onClose={() => setChoosing(false)}
        actions={versions.map((sent, index) => ({
          label: t('common:version', { number: sent.number }),
          hint: t(index === 0 ? 'versions.newest' : 'versions.sent', { when: timeAgo(sent.sentAt) }),
          icon: sent.id === version.id ? 'radio-button-on' : 'radio-button-off',
          onPress: () => onShowVersion(sent.id),
        }))}
      />
    </>
  );
}
