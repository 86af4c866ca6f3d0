import { defineRoutes } from './routeSpec';

export const draftRoutes = defineRoutes({});
