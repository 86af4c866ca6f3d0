import { randomUUID } from 'node:crypto';
import type { AnnouncedEvent } from '@core/api/events';
import { eq, sql } from 'drizzle-orm';
import { found, HttpError } from '../core/errors';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { consumeRateLimit } from '../data/rateLimit';
import type { UserRow } from '../data/schema/accounts';
import { chatAccounts, integrations } from '../data/schema/chat';
import { projects } from '../data/schema/projects';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { serverUrlsOf, type ChatAccounts } from './chatAccounts';
import { beginOAuth, callbackUrl, returnUrlOf } from './oauth';
import { connectedWhere, isReadyToPost, postAndRecord, textFor, type Connected } from './posting';

const firstEvents: AnnouncedEvent[] = [
  'comment.created',
  'revision.completed',
  'approval.approved',
  'approval.changes_requested',
];
const callsPerUser = { max: 60, windowMs: 10 * 60_000 };

const present = ({ integration, account }: Connected, { user, t }: { user: UserRow; t: Translate }) => ({
  ...integration,
  host: account.host,
  accountName: account.name,
  canPickChannel: account.name !== null && account.userId === user.id,
  lastError: integration.lastError && t(integration.lastError),
});

export function chatRoutes(router: Router, services: Services, accounts: ChatAccounts): void {
  const { db, events } = services;
  const load = async (from: Database, id: string) =>
    found(await connectedWhere(from, eq(integrations.id, id)));
  const countOutgoingCall = (user: UserRow) => consumeRateLimit(db, `chat calls ${user.id}`, callsPerUser);

  async function testEvent(projectId: string) {
    const { title } = found(await db.select().from(projects).where(eq(projects.id, projectId)));
    return { type: 'test', projectId, projectTitle: title } as const;
  }

  async function channelsFor(user: UserRow, id: string) {
    const { account } = await load(db, id);
    if (account.userId !== user.id) throw new HttpError(403, 'chat:not_your_account');
    await countOutgoingCall(user);
    return accounts.channels(account);
  }

  router.handle('GET /projects/:id/integrations', async (call) => ({
    items: (await connectedWhere(db, eq(integrations.projectId, call.projectId))).map((each) =>
      present(each, call),
    ),
    nextCursor: null,
    callbackUrl: callbackUrl(services),
  }));

  router.handle('POST /projects/:id/integrations/authorize', async ({ user, projectId, body }) => {
    await countOutgoingCall(user);
    return beginOAuth(
      services,
      accounts.http,
      { userId: user.id, projectId },
      serverUrlsOf(body.address)[0],
      body,
    );
  });

  router.handle('GET /auth/chat/callback', async ({ query: { state, code }, reply }) =>
    reply.redirect(
      `${returnUrlOf(services, state)}?${new URLSearchParams({ state, ...(code && { code }) })}`,
    ),
  );

  router.handle('POST /projects/:id/integrations', async (call) => {
    const { user, projectId, body, language } = call;
    await countOutgoingCall(user);
    const account = await accounts.signIn(user.id, body);
    // A webhook can be checked only by posting to it.
    if (account.name === null)
      await accounts.post(account, {
        id: randomUUID(),
        channelId: '',
        text: textFor(services, account, language, await testEvent(projectId)),
      });

    return db.transaction(async (tx) => {
      const { userId, provider, identity } = chatAccounts;
      const stored = found(
        await tx
          .insert(chatAccounts)
          .values(account)
          .onConflictDoUpdate({ target: [userId, provider, identity], set: account })
          .returning(),
      );
      const keptForSameAccount = (column: 'target' | 'targetName') =>
        sql`case when ${integrations.accountId} = ${stored.id} then ${integrations[column]} else '' end`;
      const fresh = { accountId: stored.id, language, active: true, lastError: null, pausedUntil: null };
      const integration = found(
        await tx
          .insert(integrations)
          .values({
            ...fresh,
            projectId,
            provider: stored.provider,
            target: '',
            targetName: '',
            events: firstEvents,
          })
          .onConflictDoUpdate({
            target: [integrations.projectId, integrations.provider],
            set: {
              ...fresh,
              target: keptForSameAccount('target'),
              targetName: keptForSameAccount('targetName'),
            },
          })
          .returning(),
      );
      await accounts.forgetUnused(tx);
      await events.publish(tx, { type: 'integration.updated', projectId });
      return present({ integration, account: stored }, call);
    });
  });

  router.handle('GET /integrations/:id/channels', async ({ user, params }) => ({
    items: await channelsFor(user, params.id),
    nextCursor: null,
  }));

  router.handle('PATCH /integrations/:id', async (call) => {
    const { user, params, body, projectId, language } = call;
    const channel = body.target
      ? (await channelsFor(user, params.id)).find(({ id }) => id === body.target)
      : undefined;
    if (body.target && !channel) throw new HttpError(400, 'chat:not_found', {}, { field: 'target' });
    return db.transaction(async (tx) => {
      const picked = channel && { targetName: channel.name, lastError: null, language };
      await tx
        .update(integrations)
        .set({ projectId, ...body, ...picked })
        .where(eq(integrations.id, params.id));
      await events.publish(tx, { type: 'integration.updated', projectId });
      return present(await load(tx, params.id), call);
    });
  });

  router.handle('POST /integrations/:id', async ({ user, params, projectId }) => {
    const connected = await load(db, params.id);
    if (!isReadyToPost(connected)) throw new HttpError(409, 'chat:channel_needed');
    await countOutgoingCall(user);
    await postAndRecord(services, accounts, connected, randomUUID(), await testEvent(projectId));
  });

  router.transact('DELETE /integrations/:id', async ({ tx, params, projectId }) => {
    await tx.delete(integrations).where(eq(integrations.id, params.id));
    await accounts.forgetUnused(tx);
    await events.publish(tx, { type: 'integration.updated', projectId });
  });
}
