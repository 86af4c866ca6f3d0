import { defineRoutes } from './routeSpec';

export const speechRoutes = defineRoutes({});
