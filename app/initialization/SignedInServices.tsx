import { useEffect } from 'react';
import { PendingSaves } from '@features/drafts/PendingSaves';
import { followProjects } from '@features/realtime/projectEvents';

/** Mounted for as long as someone is signed in, whatever the screen. */
export function SignedInServices({ token }: { token: string }) {
  useEffect(() => followProjects(token), [token]);
  return <PendingSaves />;
}
