import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { TimelineControl } from './timelineControl';

/** The wheel and the cursor's shape exist only on the web. */
export function useMouseExtras(_surface: RefObject<View | null>, _control: TimelineControl): void {}
