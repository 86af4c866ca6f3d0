import { lazy } from 'react';

// The name prompt does not wait for the icon set's 22 kB of script.
export const Glyph = lazy(() => import('@expo/vector-icons/Ionicons'));
