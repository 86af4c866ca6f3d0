import { useWindowDimensions } from 'react-native';
import { size } from './tokens';

export const useIsWide = () => useWindowDimensions().width >= size.wide;
