import { useEffect } from 'react';
import { useSession } from '@features/auth/session';
import { PendingSaves } from '@features/drafts/PendingSaves';
import { followNews } from '@features/notifications/followNews';
import { localPushGateway } from '@features/notifications/localPushGateway';
import { followProjects } from '@features/realtime/projectEvents';

/** Mounted for as long as someone is signed in, whatever the screen. */
export function SignedInServices({ token }: { token: string }) {
  const userId = useSession((session) => session.user?.id);
  useEffect(() => followProjects(token), [token]);
  useEffect(() => (userId ? followNews(localPushGateway, userId) : undefined), [userId]);
  return <PendingSaves />;
}
