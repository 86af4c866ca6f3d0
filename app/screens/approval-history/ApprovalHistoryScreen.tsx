import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ApprovalHistoryScreen({ navigation }: ScreenProps<'ApprovalHistory'>) {
  return (
    <Screen title="ApprovalHistory" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
