import type { ChatConnection, ChatProvider } from '@core/api/chat.routes';
import { eq, notExists } from 'drizzle-orm';
import { z } from 'zod';
import { found } from '../core/errors';
import type { Database } from '../data/database';
import { chatAccounts, integrations, type ChatAccountRow } from '../data/schema/chat';
import type { Services } from '../services';
import { ChatFailure, createChatHttp, readAddress, tolerate, type ChatHttp } from './chatHttp';
import { finishOAuth, refreshLogin } from './oauth';
import { chatProtocols } from './services/byProvider';
import type { Channel, ChatLogin, ChatPost } from './services/chatProtocol';

type Secret = ChatLogin | { webhookUrl: string };

/** The addresses that a pasted one may mean: as it is, then without the path of a channel's page. */
export function serverUrlsOf(typed: string): [string, ...string[]] {
  const { origin, pathname } = readAddress(typed);
  const path = pathname.replace(
    /(\/[^/]+\/(channels|messages)|\/(home|channel|group|direct|api|_matrix))(\/.*)?$|\/+$/,
    '',
  );
  return path ? [`${origin}${path}`, origin] : [origin];
}

/** Users' accounts on chat servers: signing in, keeping tokens fresh, and acting with them. */
export class ChatAccounts {
  readonly http: ChatHttp;

  constructor(private readonly services: Services) {
    this.http = createChatHttp(services.settings.CHAT_ALLOWED_HOSTS);
  }

  /** Checks the credentials with the chat server, and returns the row to store. */
  async signIn(userId: string, connection: ChatConnection) {
    const row = (
      provider: ChatProvider,
      address: string,
      name: string | null,
      remoteId: string,
      secret: Secret,
    ) => ({
      userId,
      provider,
      name,
      host: new URL(address).host,
      identity: this.services.secrets.sign('chat identity', `${address} ${remoteId}`),
      encryptedLogin: this.seal(secret),
    });
    if (connection.method === 'webhook') {
      const webhookUrl = readAddress(connection.address).href;
      return row(connection.provider, webhookUrl, null, '', { webhookUrl });
    }
    const candidates =
      connection.method === 'browser'
        ? [await finishOAuth(this.services, this.http, userId, connection)]
        : serverUrlsOf(connection.address).map((serverUrl) => ({
            provider: connection.provider,
            login: { serverUrl, token: connection.token, userId: connection.userId },
          }));
    for (const { provider, login } of candidates) {
      const me = await chatProtocols[provider]
        .whoAmI(this.http, login)
        .catch(tolerate('not_found', 'wrong_service'));
      if (me) return row(provider, login.serverUrl, me.name, me.id, { ...login, userId: me.id });
    }
    throw new ChatFailure('wrong_service');
  }

  async channels(account: ChatAccountRow): Promise<Channel[]> {
    const secret = this.open(account);
    if ('webhookUrl' in secret) return [];
    const channels = await this.withFreshToken(account, secret, (login) =>
      chatProtocols[account.provider].channels(this.http, login),
    );
    return channels.sort((a, b) => a.name.localeCompare(b.name));
  }

  post(
    account: Pick<ChatAccountRow, 'provider' | 'encryptedLogin'> & { id?: string },
    post: ChatPost,
  ): Promise<unknown> {
    const secret = this.open(account);
    if ('webhookUrl' in secret)
      return this.http({ method: 'POST', url: secret.webhookUrl, body: { text: post.text } }, z.unknown());
    return this.withFreshToken(account, secret, (login) =>
      chatProtocols[account.provider].post(this.http, login, post),
    );
  }

  /** No credential is kept once nothing posts with it. */
  async forgetUnused(db: Database): Promise<void> {
    await db
      .delete(chatAccounts)
      .where(notExists(db.select().from(integrations).where(eq(integrations.accountId, chatAccounts.id))));
  }

  private async withFreshToken<Result>(
    { id }: { id?: string },
    login: ChatLogin,
    act: (login: ChatLogin) => Promise<Result>,
  ) {
    try {
      return await act(login);
    } catch (error) {
      tolerate('signed_out')(error);
      if (!id) throw error;
    }
    // Refresh tokens work once, so the row's lock lets one process refresh while the others wait for its result.
    const fresh = await this.services.db.transaction(async (tx) => {
      const thisAccount = eq(chatAccounts.id, id);
      const stored = this.open(
        found(await tx.select().from(chatAccounts).where(thisAccount).for('no key update')),
      );
      if ('token' in stored && stored.token !== login.token) return stored;
      const refreshed = await refreshLogin(this.http, 'token' in stored ? stored : login);
      await tx
        .update(chatAccounts)
        .set({ encryptedLogin: this.seal(refreshed) })
        .where(thisAccount);
      return refreshed;
    });
    return act(fresh);
  }

  private seal(secret: Secret): string {
    return this.services.secrets.encrypt('chat login', JSON.stringify(secret));
  }

  private open({ encryptedLogin }: Pick<ChatAccountRow, 'encryptedLogin'>): Secret {
    return JSON.parse(this.services.secrets.decrypt('chat login', encryptedLogin)) as Secret;
  }
}
