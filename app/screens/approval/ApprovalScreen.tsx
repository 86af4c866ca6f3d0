import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function ApprovalScreen({ navigation }: ScreenProps<'Approval'>) {
  return (
    <Screen title="Approval" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
