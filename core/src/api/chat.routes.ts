import { defineRoutes } from './routeSpec';

export const chatRoutes = defineRoutes({});
