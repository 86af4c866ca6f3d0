import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '@components/Screen';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useApi } from '@features/api/hooks';
import { setUser, useSession } from '@features/auth/session';
import { AppearanceSection } from './AppearanceSection';
import { LeavingSection } from './LeavingSection';
import { NotificationSection } from './NotificationSection';
import { PasskeySection } from './PasskeySection';
import { ProfileSection } from './ProfileSection';

export default function AccountScreen() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const user = useSession((session) => session.user);
  const { data: fetched } = useApi('GET /account');

  useEffect(() => {
    if (fetched && fetched.id === useSession.getState().user?.id) void setUser(fetched);
  }, [fetched]);

  const side = (
    <ScrollView contentContainerStyle={styles.side}>
      <AppearanceSection />
    </ScrollView>
  );

  return (
    <Screen title={t('account')} inTabs side={side}>
      {user && <ProfileSection user={user} />}
      <PasskeySection />
      <NotificationSection />
      {!wide && <AppearanceSection />}
      <LeavingSection />
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { padding: space.lg, gap: space.lg } });
