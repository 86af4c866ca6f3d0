import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>) {
  return (
    <Screen title="NewProject" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
