import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Banner } from '@components/Banner';
import { Screen } from '@components/Screen';
import { Text } from '@components/Text';
import type { Project, Version } from '@core/api/projects.routes';
import { hasUnsavedEdits } from '@core/drafts/draft';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { ProjectStatusLine } from '@features/approvals/ProjectStatusLine';
import { useDrafts, type StoredDraft } from '@features/drafts/draftStore';
import { useAppNavigation } from '@features/routing/routes';
import { NewVersionOffer } from '@features/sharing/NewVersionOffer';
import { SessionContext } from '../editorContext';
import { useDraftLink } from '../hooks/useDraftLink';
import { useEditorKeys } from '../hooks/useEditorKeys';
import { useImporter } from '../hooks/useImporter';
import { useNewSession } from '../hooks/useNewSession';
import { useSaving } from '../hooks/useSaving';
import { DraftActions } from './DraftActions';
import { ImportBanner } from './ImportBanner';
import { LeaveGuard } from './LeaveGuard';
import { SourcesProvider } from './SourcesProvider';
import { Workspace } from './Workspace';

interface Props {
  projectId: string;
  /** The draft as it was on opening. */
  first: StoredDraft;
  timeMs: number | undefined;
  project: Project | undefined;
  newest: Version | undefined;
}

export function DraftEditor({ projectId, timeMs, project, newest, ...props }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [first] = useState(props.first);
  const [wide, online] = [useIsWide(), useOnline()];
  const session = useNewSession(projectId, first.timeline, false, timeMs ?? first.playheadMs);
  const { base, title, unsaved, queued, storageRefused } = useDrafts(
    useShallow(({ byProject, storageRefused }) => {
      const draft = byProject[projectId] ?? first;
      return {
        base: draft.base,
        title: draft.title,
        unsaved: hasUnsavedEdits(draft),
        queued: draft.saves.length > 0,
        storageRefused,
      };
    }),
  );
  const { importer, state: importState } = useImporter(session);
  const saving = useSaving(session);
  useDraftLink(session);
  useEditorKeys(session, saving.save);

  const state = unsaved ? 'unsaved' : !queued ? 'saved' : online ? 'saving' : 'queued';
  const status = `${t('common:versionShort', { number: base.number })} · ${t(`state.${state}`)}`;
  const approval = project && <ProjectStatusLine project={project} />;
  const overtaken = unsaved && !queued && newest && newest.number > base.number;

  return (
    <SessionContext value={session}>
      <Screen
        fullWidth
        scroll={false}
        title={title}
        subtitle={wide ? status : undefined}
        onBack={navigation.goBack}
        offlineMessage={t('offline')}
        actions={
          <>
            {wide && <View style={styles.approval}>{approval}</View>}
            <DraftActions title={title} unsaved={unsaved} saving={state === 'saving'} {...saving} />
          </>
        }
      >
        {!wide && (
          <View style={styles.status}>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {status}
            </Text>
            <View style={styles.approval}>{approval}</View>
          </View>
        )}
        {storageRefused && <Banner strip tone="danger" message={t('storageRefused')} />}
        {overtaken && (
          <Banner
            strip
            icon="git-merge-outline"
            message={t('overtaken', { number: newest.number, name: newest.authorName ?? t('save.someone') })}
          />
        )}
        {state === 'saved' && base.id !== first.base.id && (
          <NewVersionOffer
            key={base.id}
            projectId={projectId}
            versionId={base.id}
            versionNumber={base.number}
          />
        )}
        <ImportBanner state={importState} onCancel={importer.cancel} />
        <SourcesProvider>
          <Workspace base={base} importer={importer} />
        </SourcesProvider>
      </Screen>
      <LeaveGuard
        unsaved={unsaved}
        uploading={importer.busy}
        onSave={saving.save}
        onDiscard={saving.discard}
      />
    </SessionContext>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  approval: { flexShrink: 1, paddingRight: space.lg },
}));
