import { defineRoutes } from './routeSpec';

export const notificationRoutes = defineRoutes({});
