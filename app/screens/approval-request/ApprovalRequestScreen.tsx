import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ApprovalRequestScreen({ navigation }: ScreenProps<'ApprovalRequest'>) {
  return (
    <Screen title="ApprovalRequest" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
