import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function PasskeyScreen({ navigation }: ScreenProps<'Passkey'>) {
  return (
    <Screen title="Passkey" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
