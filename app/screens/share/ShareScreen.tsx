import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ShareScreen({ navigation }: ScreenProps<'Share'>) {
  return (
    <Screen title="Share" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
