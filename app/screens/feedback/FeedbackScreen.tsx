import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>) {
  return (
    <Screen title="Feedback" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
