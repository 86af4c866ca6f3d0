import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { space } from '@design/tokens';
import { RequestState } from './RequestState';
import type { Deciding } from './useDecision';

interface Props {
  deciding: Deciding;
  /** The version on screen. */
  versionId: string;
  onShowVersion: (versionId: string) => void;
  /** One row for a header, where the default is a bar under the page. */
  compact?: boolean;
}

export function DecisionBar({ deciding: { link, query, ask }, versionId, onShowVersion, compact }: Props) {
  const { t } = useTranslation();
  const request = query.data?.request;
  if (!request) {
    const retry = { label: t('retry'), onPress: query.refetch };
    return query.isError && !query.data ? (
      <Banner tone="danger" message={t('loadFailed')} action={retry} />
    ) : null;
  }
  return (
    <View style={compact ? styles.inHeader : styles.bar}>
      <RequestState
        link={link}
        request={request}
        versionId={versionId}
        compact={compact}
        onShow={() => onShowVersion(request.versionId)}
        onAsk={(action) => ask(action, request)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingBottom: space.sm },
  inHeader: { flexShrink: 1, maxWidth: 640 },
});
