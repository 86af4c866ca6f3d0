import { randomUUID } from 'node:crypto';
import type { ProjectEvent } from '@core/api/events';
import type { Language } from '@core/languages';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { translator } from '../core/i18n';
import type { Database } from '../data/database';
import { defineQueue } from '../data/jobs';
import { chatAccounts, integrations, type ChatAccountRow, type IntegrationRow } from '../data/schema/chat';
import { projectMembers } from '../data/schema/projects';
import type { Services } from '../services';
import type { ChatAccounts } from './chatAccounts';
import { ChatFailure } from './chatHttp';
import { chatProtocols } from './services/byProvider';
import { wordPost, type Announcement } from './wording';

export interface Connected {
  integration: IntegrationRow;
  account: ChatAccountRow;
}

interface PostJob {
  integrationId: string;
  postId: string;
  event: ProjectEvent;
}

export const postQueue = defineQueue<PostJob>('chat-post', {
  retryLimit: 15,
  retryDelayMax: 3600,
  deleteAfterSeconds: 60,
});

/** An integration lasts only while the person who connected it is a member; otherwise they would go on hearing. */
export const connectedWhere = (db: Database, condition: SQL | undefined): Promise<Connected[]> =>
  db
    .select({ integration: integrations, account: chatAccounts })
    .from(integrations)
    .innerJoin(chatAccounts, eq(chatAccounts.id, integrations.accountId))
    .innerJoin(
      projectMembers,
      and(
        eq(projectMembers.projectId, integrations.projectId),
        eq(projectMembers.userId, chatAccounts.userId),
      ),
    )
    .where(condition);

export const isReadyToPost = ({ integration, account }: Connected): boolean =>
  account.name === null || integration.target !== '';

export async function enqueuePosts({ jobs }: Services, tx: Database, event: ProjectEvent): Promise<void> {
  const wanted = and(
    eq(integrations.projectId, event.projectId),
    eq(integrations.active, true),
    sql`${event.type} = any(${integrations.events})`,
  );
  for (const { integration } of (await connectedWhere(tx, wanted)).filter(isReadyToPost))
    await jobs.enqueue(tx, postQueue, { integrationId: integration.id, postId: randomUUID(), event });
}

export function textFor(
  { publicUrl }: Services,
  account: Pick<ChatAccountRow, 'provider' | 'name'>,
  language: Language,
  event: Announcement,
): string {
  // Whatever is behind a webhook, it most likely reads Markdown.
  const markdown = account.name === null || chatProtocols[account.provider].markdown;
  return wordPost(event, { t: translator(language), markdown, publicUrl });
}

/** Posts once, and records the outcome where the Integrations screen shows it. */
export async function postAndRecord(
  services: Services,
  accounts: ChatAccounts,
  { integration, account }: Connected,
  id: string,
  event: Announcement,
) {
  const record = (outcome: Partial<IntegrationRow>) =>
    services.db.transaction(async (tx) => {
      await tx.update(integrations).set(outcome).where(eq(integrations.id, integration.id));
      if (outcome.lastError !== integration.lastError)
        await services.events.publish(tx, { type: 'integration.updated', projectId: integration.projectId });
    });
  try {
    await accounts.post(account, {
      id,
      channelId: integration.target,
      text: textFor(services, account, integration.language, event),
    });
  } catch (error) {
    if (error instanceof ChatFailure)
      await record({ lastError: error.key, pausedUntil: new Date(Date.now() + error.waitMs) });
    throw error;
  }
  await record({ lastError: null, lastPostedAt: new Date() });
}

export async function runPostJob(services: Services, accounts: ChatAccounts, job: PostJob): Promise<void> {
  const [connected] = await connectedWhere(services.db, eq(integrations.id, job.integrationId));
  if (!connected?.integration.active) return;
  // Waiting as the service asks uses up no retry.
  const postponeTo = async (startAfter: Date) =>
    void (await services.jobs.enqueue(services.db, postQueue, job, { startAfter }));
  const { pausedUntil } = connected.integration;
  if (pausedUntil && pausedUntil > new Date()) return postponeTo(pausedUntil);
  await postAndRecord(services, accounts, connected, job.postId, job.event).catch((error: unknown) => {
    if (error instanceof ChatFailure && error.reason === 'busy')
      return postponeTo(new Date(Date.now() + error.waitMs));
    throw error;
  });
}
