import { useEffect } from 'react';
import type { ScreenProps } from '@features/routing/routes';

/** On the web the Review page is a small page of its own. */
export function ReviewRoute({ route: { params } }: ScreenProps<'Review'>) {
  useEffect(() => location.replace(`/r/${encodeURIComponent(params.token)}`), [params.token]);
  return null;
}
