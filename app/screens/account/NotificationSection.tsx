import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { QueryState } from '@components/QueryState';
import { SectionHeader } from '@components/SectionHeader';
import { ToggleRow } from '@components/ToggleRow';
import { space } from '@design/tokens';
import { apiKey, useApi, useApiMutation } from '@features/api/hooks';
import { queryClient } from '@features/api/queryClient';
import { systemNotices } from '@features/notifications/systemNotices';

const toggles = ['comments', 'revisions', 'approvals', 'mail'] as const;

function PermissionBanner() {
  const { t } = useTranslation(['notifications', 'common']);
  // As a query, it is read again when the user comes back from the device's settings.
  const permission = useQuery({ queryKey: ['notice permission'], queryFn: systemNotices.permission });

  if (permission.data === 'askable') {
    const ask = () => void systemNotices.askPermission().finally(permission.refetch);
    return <Banner message={t('askable')} action={{ label: t('allow'), onPress: ask }} />;
  }
  if (permission.data !== 'denied') return null;
  if (Platform.OS === 'web') return <Banner message={t('deniedInBrowser')} />;
  return (
    <Banner
      message={t('denied')}
      action={{ label: t('common:openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}

export function NotificationSection() {
  const { t } = useTranslation('notifications');
  const settings = useApi('GET /account/notification-settings');
  const change = useApiMutation('PATCH /account/notification-settings', {
    onSuccess: (saved) => queryClient.setQueryData(apiKey('GET /account/notification-settings'), saved),
  });
  const unsaved = change.isPending ? change.variables.body : undefined;

  return (
    <View style={styles.section}>
      <SectionHeader title={t('title')} />
      <PermissionBanner />
      <QueryState query={settings}>
        {(saved) =>
          toggles.map((name) => (
            <ToggleRow
              key={name}
              label={t(`toggles.${name}`)}
              hint={name === 'mail' ? t('mailHint') : undefined}
              value={unsaved?.[name] ?? saved[name]}
              onChange={(value) => change.mutate({ body: { [name]: value } })}
            />
          ))
        }
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
