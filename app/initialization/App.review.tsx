import ReviewPage from '../screens/review/ReviewPage';
import { Providers } from './Providers';

/** The whole of the page at /r/<token>, which is exported apart from the app: see metro.config.js. */
export default function App() {
  return (
    <Providers>
      <ReviewPage token={location.pathname.split('/')[2] ?? ''} />
    </Providers>
  );
}
