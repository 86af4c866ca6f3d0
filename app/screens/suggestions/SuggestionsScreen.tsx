import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function SuggestionsScreen({ navigation }: ScreenProps<'Suggestions'>) {
  return (
    <Screen title="Suggestions" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
