import { defineRoutes } from './routeSpec';

export const teamRoutes = defineRoutes({});
