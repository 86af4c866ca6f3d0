import { defineRoutes } from './routeSpec';

export const approvalRoutes = defineRoutes({});
