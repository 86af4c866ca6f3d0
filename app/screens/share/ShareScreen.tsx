import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import type { Project } from '@core/api/projects.routes';
import type { ShareLink } from '@core/review/link.schema';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { SendVersionOffer } from '@features/sharing/SendVersionOffer';
import { lagsBehind, useShareLinks } from '@features/sharing/useSendVersion';
import { LinkRow } from './components/LinkRow';
import { NewLinkForm } from './components/NewLinkForm';

const isLocal = ({ url }: ShareLink) => /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])[:/]/.test(url);

function LinkList({ project, links }: { project: Project; links: ShareLink[] }) {
  const { t } = useTranslation('share');
  const { id, currentVersionId, currentVersionNumber } = project;
  const groups = [
    { name: 'active', links: links.filter(({ state }) => state === 'active') },
    { name: 'inactive', links: links.filter(({ state }) => state !== 'active') },
  ] as const;
  return (
    <View>
      {groups[0].links.some(isLocal) && (
        <Banner strip tone="warning" icon="desktop-outline" message={t('localOnly')} />
      )}
      {links.filter((link) => lagsBehind(link, currentVersionNumber)).length > 1 && (
        <SendVersionOffer
          strip
          projectId={id}
          versionId={currentVersionId}
          versionNumber={currentVersionNumber}
        />
      )}
      {groups.map(
        (group) =>
          group.links.length > 0 && (
            <View key={group.name}>
              <SectionHeader band title={t(group.name, { total: group.links.length })} />
              {group.links.map((link) => (
                <LinkRow key={link.id} link={link} project={project} />
              ))}
            </View>
          ),
      )}
    </View>
  );
}

export default function ShareScreen({ route, navigation }: ScreenProps<'Share'>) {
  const { projectId } = route.params;
  const { t } = useTranslation(['share', 'common']);
  const wide = useIsWide();
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const links = useShareLinks(projectId);
  const [adding, setAdding] = useState(false);
  const hasLinks = !!links.data?.length;

  const form = project.data && (
    <View style={styles.form}>
      <NewLinkForm
        project={project.data}
        onCreated={() => setAdding(false)}
        onCancel={adding && !wide ? () => setAdding(false) : undefined}
      />
    </View>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={project.data?.title}
      onBack={navigation.goBack}
      padded={false}
      side={<ScrollView keyboardShouldPersistTaps="handled">{form}</ScrollView>}
      footer={
        !wide &&
        hasLinks &&
        !adding && (
          <Button variant="secondary" icon="add" label={t('newLink')} onPress={() => setAdding(true)} />
        )
      }
    >
      <QueryState query={project}>
        {(shown) => (
          <QueryState
            query={links}
            empty={wide ? <EmptyState icon="link-outline" title={t('empty')} /> : form}
          >
            {(all) => (adding && !wide ? form : <LinkList project={shown} links={all} />)}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { padding: space.lg, gap: space.lg } });
