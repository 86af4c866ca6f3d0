import { useTranslation } from 'react-i18next';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import { useApi } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { PlanForm } from './components/PlanForm';

export default function ApprovalRequestScreen({ route, navigation }: ScreenProps<'ApprovalRequest'>) {
  const { t } = useTranslation('approvals');
  const params = { id: route.params.projectId };
  const project = useApi('GET /projects/:id', { params });
  const approval = useApi('GET /projects/:id/approval', { params }, { refetchOnMount: 'always' });

  // Saving a plan from the cache would revoke whoever a teammate has added since.
  const isFresh = approval.isFetchedAfterMount;
  if (project.data && approval.data && isFresh) {
    return <PlanForm project={project.data} approval={approval.data} onLeave={navigation.goBack} />;
  }
  const missing = project.data ? approval : project;
  return (
    <Screen title={t('request.title')} onBack={navigation.goBack}>
      <QueryState query={{ ...missing, data: undefined }}>{() => null}</QueryState>
    </Screen>
  );
}
