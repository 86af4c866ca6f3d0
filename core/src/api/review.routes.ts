import { defineRoutes } from './routeSpec';

export const reviewRoutes = defineRoutes({});
