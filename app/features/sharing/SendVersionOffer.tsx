import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { lagsBehind, useSendVersion, useShareLinks } from './useSendVersion';

interface Props {
  projectId: string;
  versionId: string;
  versionNumber: number;
  /** Square, to run from edge to edge under a header. */
  strip?: boolean;
}

/** One tap sends a version to every active link that shows an older one. With no such link it shows nothing. */
export function SendVersionOffer({ projectId, versionId, versionNumber: number, strip }: Props) {
  const { t } = useTranslation('share');
  const behind = useShareLinks(projectId).data?.filter((link) => lagsBehind(link, number)) ?? [];
  const send = useSendVersion(versionId, number);
  const [dismissedId, setDismissedId] = useState<string>();
  const [first] = behind;
  if (!first || dismissedId === versionId) return null;

  const named = behind.length === 1 && first.label;
  return (
    <Banner
      strip={strip}
      message={
        named
          ? t('send.offerNamed', { label: first.label, number: first.versionNumber })
          : t('send.offer', { count: behind.length })
      }
      action={{ label: t('send.action', { number }), onPress: () => send.isPending || send.mutate(behind) }}
      onClose={() => setDismissedId(versionId)}
    />
  );
}
