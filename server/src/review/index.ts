import type { Capability } from '../capability';
import { commentFileRoutes } from './commentFileRoutes';
import { downloadRoutes } from './downloadRoutes';
import { feedbackRoutes } from './feedbackRoutes';
import { mailRoutes } from './mailRoutes';
import { reviewerCommentRoutes } from './reviewerCommentRoutes';
import { reviewerRoutes } from './reviewerRoutes';
import { sentVersionRoutes } from './sentVersionRoutes';
import { shareRoutes } from './shareRoutes';

export const review: Capability = (services) => ({
  routes(router) {
    shareRoutes(router, services);
    feedbackRoutes(router, services);
    commentFileRoutes(router, services);
    reviewerRoutes(router, services);
    reviewerCommentRoutes(router, services);
    sentVersionRoutes(router, services);
    downloadRoutes(router, services);
    mailRoutes(router, services);
  },
});
