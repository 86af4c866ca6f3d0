import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { QueryState } from '@components/QueryState';
import { Row } from '@components/Row';
import { Screen } from '@components/Screen';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import { chatProviders, type ChatProvider } from '@core/api/chat.routes';
import { space } from '@design/tokens';
import { useApi } from '@features/api/hooks';
import type { ScreenProps } from '@features/routing/routes';
import { ConnectDialog } from './components/ConnectDialog';
import { ConnectedChat } from './components/ConnectedChat';

// On the web a chat's sign-in returns to this screen in a pop-up, which hands its address to the opener.
maybeCompleteAuthSession();

export default function IntegrationsScreen({ route, navigation }: ScreenProps<'Integrations'>) {
  const { projectId } = route.params;
  const { t } = useTranslation('integrations');
  const project = useApi('GET /projects/:id', { params: { id: projectId } });
  const integrations = useApi('GET /projects/:id/integrations', { params: { id: projectId } });
  const [connecting, setConnecting] = useState<ChatProvider>();

  return (
    <Screen title={t('title')} subtitle={project.data?.title} onBack={navigation.goBack}>
      <QueryState query={integrations}>
        {({ items, callbackUrl }) => (
          <View>
            <Text color="muted" style={styles.intro}>
              {t('intro')}
            </Text>
            {chatProviders.map((provider) => {
              const integration = items.find((item) => item.provider === provider);
              const service = t(`services.${provider}`);
              const connect = () => setConnecting(provider);
              return integration ? (
                <View key={provider} style={styles.service}>
                  <SectionHeader title={service} />
                  <ConnectedChat integration={integration} onReconnect={connect} />
                </View>
              ) : (
                <Row
                  key={provider}
                  flush
                  icon="chatbubbles-outline"
                  title={service}
                  trailing={
                    <Button
                      variant="plain"
                      label={t('connect')}
                      accessibilityLabel={t('connectTo', { service })}
                      onPress={connect}
                    />
                  }
                />
              );
            })}
            {connecting && (
              <ConnectDialog
                projectId={projectId}
                provider={connecting}
                callbackUrl={callbackUrl}
                onClose={() => setConnecting(undefined)}
              />
            )}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { marginBottom: space.sm },
  service: { gap: space.sm, marginVertical: space.md },
});
