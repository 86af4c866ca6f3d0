import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ExportScreen({ navigation }: ScreenProps<'Export'>) {
  return (
    <Screen title="Export" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
