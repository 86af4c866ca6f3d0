import { useWindowDimensions } from 'react-native';
import { size } from '@design/tokens';

const narrowestOnItsSide = 560;

/** Whether controls or comments stand beside the stage: on a wide screen, and on a phone that lies on its side. */
export function useSideBySide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= size.wide || (width >= narrowestOnItsSide && width > height);
}
