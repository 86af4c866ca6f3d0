import '@i18n/addMemberStrings';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppearanceContext } from '@design/theme';
import { restoreOfflineCache } from '@features/api/offlineCache';
import { restoreSession, useSession } from '@features/auth/session';
import { restoreSettings, useSettings } from '@features/settings/settings';
import { AppNavigation } from '../navigation/AppNavigation';
import { keepAppOffline } from './keepAppOffline';
import { Providers } from './Providers';
import { SignedInServices } from './SignedInServices';

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
// Without it the app still works, only not offline after a reload.
keepAppOffline().catch(() => undefined);

export default function App() {
  const [restored, setRestored] = useState(false);
  const settings = useSettings();
  const token = useSession((session) => session.token);

  // The first screen waits only for the device's own storage, never for the network.
  useEffect(() => {
    void Promise.all([restoreSettings(), restoreSession(), restoreOfflineCache()]).then(() =>
      setRestored(true),
    );
  }, []);

  if (!restored) return null;
  return (
    <GestureHandlerRootView>
      <AppearanceContext value={settings}>
        <Providers>
          <AppNavigation />
          {token && <SignedInServices token={token} />}
        </Providers>
      </AppearanceContext>
    </GestureHandlerRootView>
  );
}
