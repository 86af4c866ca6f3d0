import { create } from 'zustand';
import type { User } from '@core/api/accounts.routes';
import { deviceStorage, readStored, removeStoredUnder, writeStored } from '@data/deviceStorage';
import { api } from '@features/api/api';
import { ApiError } from '@features/api/ApiError';
import { endpoint } from '@features/api/endpoint';
import { clearOfflineCache } from '@features/api/offlineCache';
import { tokenVault } from './tokenVault';

interface Session {
  token?: string;
  user?: User;
  /** The server ended the last session; the user did not. */
  expired?: boolean;
}

export const useSession = create<Session>(() => ({}));
useSession.subscribe(({ token }) => (endpoint.sessionToken = token));

const signOutListeners = new Set<() => unknown>();

/** For clearing a user's things from the device. Not called when a session expires, so that drafts survive. */
export function onSignOut(listener: () => unknown): () => void {
  signOutListeners.add(listener);
  return () => void signOutListeners.delete(listener);
}

export async function restoreSession(): Promise<void> {
  const [token, user, origin] = await Promise.all([
    tokenVault.read(),
    readStored<User>('user'),
    readStored<string>('server'),
  ]);
  endpoint.origin ||= origin ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (token && user) useSession.setState({ token, user });
}

/** Phones only: a browser talks to the server that served it. */
export async function chooseServer(origin: string): Promise<void> {
  endpoint.origin = origin;
  await writeStored('server', origin);
}

export async function setUser(user: User): Promise<void> {
  useSession.setState({ user });
  await writeStored('user', user);
}

export async function startSession({ token, user }: { token: string; user: User }): Promise<void> {
  await Promise.all([tokenVault.write(token), writeStored('user', user), clearOfflineCache()]);
  useSession.setState({ token, user, expired: false });
}

async function forgetSession(expired: boolean) {
  useSession.setState({ token: undefined, user: undefined, expired });
  await Promise.all([tokenVault.clear(), deviceStorage.removeItem('user'), clearOfflineCache()]);
}

/** Works offline too: the device forgets the session whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  api('POST /auth/sign-out', { token }).catch(() => undefined);
  await Promise.allSettled([...signOutListeners].map(async (listener) => listener()));
  await Promise.all([removeStoredUnder('upload:'), forgetSession(false)]);
}

// A 401 may be about a mistyped password or code, so only the server's word on the session itself ends it.
endpoint.onUnauthorized = () => {
  const { token } = useSession.getState();
  if (!token) return;
  api('GET /account', { token }).catch((error) => {
    const refused = error instanceof ApiError && error.status === 401;
    if (refused && useSession.getState().token === token) void forgetSession(true);
  });
};
