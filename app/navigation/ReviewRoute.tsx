import { useSession } from '@features/auth/session';
import type { ScreenProps } from '@features/routing/routes';
import ReviewPage from '../screens/review/ReviewPage';

export function ReviewRoute({ route: { params }, navigation }: ScreenProps<'Review'>) {
  const signedIn = useSession((session) => !!session.token);
  const leave = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace(signedIn ? 'Tabs' : 'SignIn');
  return <ReviewPage key={params.token} token={params.token} server={params.server} onBack={leave} />;
}
