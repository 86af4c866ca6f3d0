import type { ChatHttp } from '../chatHttp';

export interface OAuthClient {
  tokenUrl: string;
  clientId: string;
  clientSecret?: string;
}

/** What signs requests to a chat server. It is stored encrypted. */
export interface ChatLogin {
  serverUrl: string;
  token: string;
  userId?: string;
  /** Present when the token came through the browser. */
  oauth?: OAuthClient & { refreshToken?: string };
}

export interface Channel {
  id: string;
  name: string;
}

export interface ChatPost {
  /** The same on every attempt, so that the service can drop a repeat. */
  id: string;
  channelId: string;
  text: string;
}

export interface OAuthStart {
  authorizeUrl: string;
  client: OAuthClient;
  extraQuery?: Record<string, string>;
}

export interface ChatProtocol {
  /** Whether it reads posts as Markdown. */
  markdown: boolean;
  startOAuth(
    http: ChatHttp,
    serverUrl: string,
    callbackUrl: string,
    given: Partial<OAuthClient>,
  ): Promise<OAuthStart>;
  whoAmI(http: ChatHttp, login: ChatLogin): Promise<{ id: string; name: string }>;
  channels(http: ChatHttp, login: ChatLogin): Promise<Channel[]>;
  post(http: ChatHttp, login: ChatLogin, post: ChatPost): Promise<unknown>;
}

export const bearer = ({ token }: ChatLogin) => ({ authorization: `Bearer ${token}` });
