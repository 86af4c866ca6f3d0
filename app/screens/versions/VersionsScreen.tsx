import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function VersionsScreen({ navigation }: ScreenProps<'Versions'>) {
  return (
    <Screen title="Versions" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
