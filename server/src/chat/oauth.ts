import { createHash } from 'node:crypto';
import type { ChatAuthorization, ChatProvider } from '@core/api/chat.routes';
import { z } from 'zod';
import { HttpError, notFound } from '../core/errors';
import { randomToken } from '../core/secrets';
import type { Services } from '../services';
import { ChatFailure, tolerate, type ChatHttp } from './chatHttp';
import { chatProtocols } from './services/byProvider';
import type { ChatLogin, OAuthClient } from './services/chatProtocol';

/** Kept by the app, encrypted, while the user is in the browser. So only who began a sign-in can finish it. */
interface Flow {
  userId: string;
  provider: ChatProvider;
  serverUrl: string;
  client: OAuthClient;
  state: string;
  verifier: string;
  expiresAt: number;
}

const flowLifeMs = 15 * 60_000;
const tokens = z.object({ access_token: z.string(), refresh_token: z.string().optional() });

export const callbackUrl = ({ publicUrl }: Services): string => `${publicUrl}/auth/chat/callback`;

/** Where the browser goes on to. The state names the kind of app and the project, and never an address. */
export function returnUrlOf({ publicUrl }: Services, state: string): string {
  const [, returnTo, projectId] = /^(web|app)\.([\da-f-]{36})\./.exec(state) ?? [];
  if (!projectId) throw notFound();
  return `${returnTo === 'app' ? 'videoreview://' : `${publicUrl}/app/`}projects/${projectId}/integrations`;
}

export async function beginOAuth(
  services: Services,
  http: ChatHttp,
  who: { userId: string; projectId: string },
  serverUrl: string,
  asked: ChatAuthorization,
) {
  const { provider, returnTo } = asked;
  const { authorizeUrl, client, extraQuery } = await chatProtocols[provider].startOAuth(
    http,
    serverUrl,
    callbackUrl(services),
    asked,
  );
  const [state, verifier] = [`${returnTo}.${who.projectId}.${randomToken()}`, randomToken()];
  const url = new URL(authorizeUrl);
  const query = {
    response_type: 'code',
    client_id: client.clientId,
    redirect_uri: callbackUrl(services),
    state,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...extraQuery,
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  const flow: Flow = {
    userId: who.userId,
    provider,
    serverUrl,
    client,
    state,
    verifier,
    expiresAt: Date.now() + flowLifeMs,
  };
  return {
    url: url.href,
    returnUrl: returnUrlOf(services, state),
    flow: services.secrets.encrypt('chat flow', JSON.stringify(flow)),
  };
}

async function requestTokens(
  http: ChatHttp,
  { tokenUrl, clientId, clientSecret }: OAuthClient,
  grant: Record<string, string>,
) {
  const body = new URLSearchParams({
    ...grant,
    client_id: clientId,
    ...(clientSecret && { client_secret: clientSecret }),
  });
  // The services refuse a dead grant with different statuses.
  const answer = await http({ method: 'POST', url: tokenUrl, body }, tokens).catch(
    tolerate('refused', 'forbidden', 'not_found'),
  );
  if (!answer) throw new ChatFailure('signed_out');
  return answer;
}

function openFlow({ secrets }: Services, sealed: string): Flow | undefined {
  try {
    return JSON.parse(secrets.decrypt('chat flow', sealed)) as Flow;
  } catch {
    return undefined;
  }
}

export async function finishOAuth(
  services: Services,
  http: ChatHttp,
  userId: string,
  answer: { flow: string; state: string; code: string },
) {
  const flow = openFlow(services, answer.flow);
  if (flow?.userId !== userId || flow.state !== answer.state || flow.expiresAt < Date.now())
    throw new HttpError(400, 'chat:flow_expired');
  const grant = {
    grant_type: 'authorization_code',
    code: answer.code,
    redirect_uri: callbackUrl(services),
    code_verifier: flow.verifier,
  };
  const { access_token, refresh_token } = await requestTokens(http, flow.client, grant);
  const login: ChatLogin = {
    serverUrl: flow.serverUrl,
    token: access_token,
    oauth: { ...flow.client, refreshToken: refresh_token },
  };
  return { provider: flow.provider, login };
}

export async function refreshLogin(http: ChatHttp, login: ChatLogin): Promise<ChatLogin> {
  const { oauth } = login;
  if (!oauth?.refreshToken) throw new ChatFailure('signed_out');
  const fresh = await requestTokens(http, oauth, {
    grant_type: 'refresh_token',
    refresh_token: oauth.refreshToken,
  });
  return {
    ...login,
    token: fresh.access_token,
    oauth: { ...oauth, refreshToken: fresh.refresh_token || oauth.refreshToken },
  };
}
