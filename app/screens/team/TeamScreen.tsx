import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function TeamScreen({ navigation }: ScreenProps<'Team'>) {
  return (
    <Screen title="Team" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
