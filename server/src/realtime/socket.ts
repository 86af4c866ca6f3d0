import { socketCloseCodes } from '@core/api/events';
import type { WebSocket } from '@fastify/websocket';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { prepared } from '../data/prepared';
import { projectMembers } from '../data/schema/projects';
import { signalsResumed } from '../data/signals';
import { findSession } from '../http/credentials';
import { originOf } from '../http/guards';
import type { Services } from '../services';
import { accountChangedTopic, linkChangedTopic, projectEventTopic } from './events';
import { LinkPages, type ThreadReader } from './linkPages';
import { sendTo, SocketGroups, tryAgainCode } from './socketGroups';

const helloSchema = z.union([
  z.object({ token: z.string() }),
  z.object({ linkToken: z.string(), reviewerToken: z.string().optional() }),
]);
const helloWithinMs = 10_000;
const silenceLimitMs = 5 * 60_000;

const membersOf = prepared((db) =>
  db
    .select({ userId: projectMembers.userId })
    .from(projectMembers)
    .where(eq(projectMembers.projectId, sql.placeholder('projectId'))),
);

/** `/socket`. The token comes in the first message, which keeps it out of the logs of proxies. */
export function serveSockets(app: FastifyInstance, services: Services, readThread: ThreadReader): void {
  const { db, signals } = services;
  const byUser = new SocketGroups<string>();
  const pages = new LinkPages(services, readThread);

  async function admit(socket: WebSocket, firstMessage: string, origin: string): Promise<void> {
    const hello = helloSchema.parse(JSON.parse(firstMessage));
    if ('linkToken' in hello) return pages.admit(socket, { ...hello, origin });
    const session = await findSession(db, hello.token);
    if (!session) return socket.close(socketCloseCodes.signedOut);
    if (socket.readyState === socket.OPEN) byUser.add(session.user.id, socket, hello.token);
    sendTo(socket, { type: 'ready' });
  }

  app.get('/socket', { websocket: true, schema: { hide: true } }, (socket, request) => {
    const origin = originOf(services, request);
    let silence = setTimeout(() => socket.terminate(), helloWithinMs);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (hello: Buffer) => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), silenceLimitMs);
      admit(socket, String(hello), origin).catch(() => socket.close(tryAgainCode));
      socket.on('message', () => {
        silence.refresh();
        sendTo(socket, { type: 'pong' });
      });
    });
  });

  // Membership is read for each event, so a removed member hears nothing more.
  signals.on(projectEventTopic, async (event) => {
    if (byUser.isEmpty) return;
    const members = await membersOf(db).execute({ projectId: event.projectId });
    for (const { userId } of members) byUser.send(userId, event);
  });

  async function refreshAccount({ userId }: { userId: string }): Promise<void> {
    for (const [socket, token] of byUser.of(userId))
      if (await findSession(db, token)) sendTo(socket, { type: 'account.updated' });
      else socket.close(socketCloseCodes.signedOut);
  }

  signals.on(linkChangedTopic, ({ linkId, threadId }) => pages.refresh(linkId, threadId));
  signals.on(accountChangedTopic, refreshAccount);
  signals.on(signalsResumed, async () => {
    for (const linkId of pages.linkIds) pages.refresh(linkId);
    for (const userId of byUser.ids) await refreshAccount({ userId });
  });
}
