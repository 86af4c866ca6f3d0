import { defineRoutes } from './routeSpec';

export const suggestionRoutes = defineRoutes({});
