import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import { useRoundAwaitingMe } from '@features/approvals/useApproverWatching';
import { useProjectApproval } from '@features/approvals/useProjectApproval';
import type { ScreenProps } from '@features/routing/routes';
import { timeAgo } from '@utils/dates';
import { ApprovalPanel } from './components/ApprovalPanel';
import { NextStepButton } from './components/NextStepButton';
import { ProjectLinks } from './components/ProjectLinks';
import { ProjectPlayer } from './components/ProjectPlayer';
import { useOpenWork } from './hooks/useOpenWork';

export default function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { t } = useTranslation(['project', 'common']);
  const styles = useStyles();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const { projectId } = route.params;
  const projectQuery = useApi('GET /projects/:id', { params: { id: projectId } });
  const approvalQuery = useProjectApproval(projectId);
  const work = useOpenWork(projectId);
  const asked = useRoundAwaitingMe(projectId);
  const project = projectQuery.error?.status === 404 ? undefined : projectQuery.data;

  if (!project) {
    return (
      <Screen title={t('title')} onBack={navigation.goBack}>
        <QueryState query={projectQuery}>{() => null}</QueryState>
      </Screen>
    );
  }
  const frame = {
    title: project.title,
    subtitle: t('subtitle', { number: project.currentVersionNumber, time: timeAgo(project.updatedAt) }),
    onBack: navigation.goBack,
    actions: (
      <Button
        variant="plain"
        icon="cut-outline"
        label={t('common:edit')}
        onPress={() => navigation.navigate('Editor', { projectId })}
      />
    ),
  };
  const approval = (
    <QueryState query={approvalQuery}>
      {(data) => <ApprovalPanel project={project} approval={data} />}
    </QueryState>
  );
  const nextStep = approvalQuery.data && work && (
    <NextStepButton project={project} approval={approvalQuery.data} work={work} />
  );
  // Nobody should watch one version and decide on another.
  const earlier = asked?.versionId === project.currentVersionId ? undefined : asked;
  const player = (
    <>
      {earlier && <Banner strip message={t('approval.showing', { number: earlier.versionNumber })} />}
      <ProjectPlayer
        projectId={projectId}
        versionId={earlier?.versionId ?? project.currentVersionId}
        maxHeight={wide ? undefined : height * 0.42}
      />
    </>
  );
  const links = <ProjectLinks project={project} work={work} />;

  if (!wide) {
    return (
      <Screen {...frame} padded={false} footer={nextStep}>
        {player}
        {approval}
        {links}
      </Screen>
    );
  }
  const side = (
    <ScrollView>
      {nextStep && <View style={styles.nextStep}>{nextStep}</View>}
      {approval}
    </ScrollView>
  );
  return (
    <Screen {...frame} fullWidth scroll={false} side={side}>
      {player}
      {links}
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  nextStep: { padding: space.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
