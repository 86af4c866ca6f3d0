import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>) {
  return (
    <Screen title="Integrations" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
