import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@components/confirm';
import { CrashBoundary } from '@components/CrashBoundary';
import { ToastHost } from '@components/toast';
import { queryClient } from '@features/api/queryClient';
import { watchServer } from '@features/api/watchServer';
import { SystemChrome } from './SystemChrome';

/** What the app and the Review page both stand on. */
export function Providers({ children }: { children: ReactNode }) {
  useEffect(watchServer, []);
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <SystemChrome />
        <CrashBoundary>{children}</CrashBoundary>
        <ToastHost />
        <ConfirmHost />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
