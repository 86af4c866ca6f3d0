import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState } from '@components/EmptyState';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { useIsWide } from '@design/useIsWide';
import { useApi, useApiList } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { HistoryRow } from './components/HistoryRow';
import { SignOffPanel } from './components/SignOffPanel';

export default function ApprovalHistoryScreen({ route, navigation }: ScreenProps<'ApprovalHistory'>) {
  const { t } = useTranslation('approvals');
  const { projectId, versionId } = route.params;
  const wide = useIsWide();
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const history = useApiList(
    'GET /projects/:id/approval-history',
    { params: { id: projectId } },
    { onDemand: true },
  );
  const signOff = <SignOffPanel key={versionId} projectId={projectId} versionId={versionId} />;

  return (
    <Screen
      title={t('history.title')}
      subtitle={project.data?.title}
      onBack={navigation.goBack}
      scroll={false}
      side={!!history.data?.some(({ roundNumber }) => roundNumber) && signOff}
    >
      <QueryState
        query={history}
        empty={
          <EmptyState icon="ribbon-outline" title={t('history.empty')} message={t('history.emptyHint')} />
        }
      >
        {(entries) => (
          <FlatList
            data={entries}
            keyExtractor={({ id }) => String(id)}
            initialNumToRender={30}
            onEndReached={history.loadMore}
            ListHeaderComponent={wide ? null : signOff}
            renderItem={({ item, index }) => {
              const { roundNumber, versionNumber } = item;
              const title =
                roundNumber === null
                  ? t('request.editTitle')
                  : t('history.round', { round: roundNumber, version: versionNumber });
              return (
                <>
                  {entries[index - 1]?.roundNumber !== roundNumber && <SectionHeader band title={title} />}
                  <HistoryRow entry={item} />
                </>
              );
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
