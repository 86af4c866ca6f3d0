import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** For navigating from outside a screen, as a tapped notification does. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
