import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function EditorScreen({ navigation }: ScreenProps<'Editor'>) {
  return (
    <Screen title="Editor" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
