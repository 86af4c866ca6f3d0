import { useApi } from '@features/api/hooks';

export const useProjectApproval = (projectId: string) =>
  useApi('GET /projects/:id/approval', { params: { id: projectId } });
