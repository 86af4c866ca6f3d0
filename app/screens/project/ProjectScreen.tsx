import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ProjectScreen({ navigation }: ScreenProps<'Project'>) {
  return (
    <Screen title="Project" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
