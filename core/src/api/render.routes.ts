import { defineRoutes } from './routeSpec';

export const renderRoutes = defineRoutes({});
