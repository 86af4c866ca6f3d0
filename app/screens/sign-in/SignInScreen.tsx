import { Screen } from '@components/Screen';
import type { ScreenProps } from '@features/routing/routes';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  return (
    <Screen title="SignIn" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
