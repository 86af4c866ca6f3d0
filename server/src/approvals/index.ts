import type { Capability } from '../capability';
import { approvedFileRoutes } from './approvedFile';
import { approverMailQueue, sendApproverMail } from './approverMail';
import { approverRoutes } from './approverRoutes';
import { planRoutes } from './planRoutes';
import { recordRoutes } from './recordRoutes';
import { remind, reminderQueue } from './reminders';
import { roundRoutes } from './roundRoutes';

export const approvals: Capability = (services) => ({
  routes(router) {
    planRoutes(services, router);
    roundRoutes(services, router);
    approverRoutes(services, router);
    approvedFileRoutes(services, router);
    recordRoutes(services, router);
  },
  async workers() {
    await services.jobs.work(approverMailQueue, (job, { id }) => sendApproverMail(services, job, id));
    await services.jobs.work(reminderQueue, (job) => remind(services, job));
  },
});
