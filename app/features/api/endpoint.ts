import { Platform } from 'react-native';

/** Where requests go, and as whom. features/auth keeps it current. */
export const endpoint: { origin: string; sessionToken?: string; onUnauthorized?: () => void } = {
  origin: Platform.OS === 'web' ? location.origin : '',
};
