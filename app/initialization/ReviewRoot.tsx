import ReviewPage from '../screens/review/ReviewPage';
import { Providers } from './Providers';

export default function ReviewRoot({ token }: { token: string }) {
  return (
    <Providers>
      <ReviewPage token={token} />
    </Providers>
  );
}
