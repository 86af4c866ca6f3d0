import { socketCloseCodes } from '@core/api/events';
import type { WebSocket } from '@fastify/websocket';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { projectMembers } from '../data/schema/projects';
import { signalsResumed } from '../data/signals';
import { findActiveLink, findSession } from '../http/credentials';
import type { Services } from '../services';
import { accountChangedTopic, linkChangedTopic, projectEventTopic } from './events';
import { sendTo, SocketGroups } from './socketGroups';

const helloSchema = z.union([z.object({ token: z.string() }), z.object({ linkToken: z.string() })]);
const helloWithinMs = 10_000;
const silenceLimitMs = 5 * 60_000;
const longestTimerMs = 2 ** 31 - 1;
const tryAgainCode = 1013;

/** `/socket`. The token comes in the first message, which keeps it out of the logs of proxies. */
export function serveSockets(app: FastifyInstance, { db, signals, log }: Services): void {
  const byUser = new SocketGroups();
  const byLink = new SocketGroups();

  const recheckLink = (linkId: string) =>
    byLink.closeInvalid(linkId, (token) => findActiveLink(db, token), socketCloseCodes.linkInactive);

  async function admit(socket: WebSocket, firstMessage: string): Promise<void> {
    const hello = helloSchema.parse(JSON.parse(firstMessage));
    if ('token' in hello) {
      const session = await findSession(db, hello.token);
      if (!session) return socket.close(socketCloseCodes.signedOut);
      if (socket.readyState === socket.OPEN) byUser.add(session.user.id, socket, hello.token);
    } else {
      const link = await findActiveLink(db, hello.linkToken);
      if (!link) return socket.close(socketCloseCodes.linkInactive);
      if (socket.readyState === socket.OPEN) byLink.add(link.id, socket, hello.linkToken);
      if (link.expiresAt) {
        // The link may have been extended meanwhile, so the client is sent to ask again.
        const waitMs = Math.min(link.expiresAt.getTime() - Date.now(), longestTimerMs);
        const expiry = setTimeout(() => {
          recheckLink(link.id)
            .catch((error: unknown) => log.warn({ err: error }, 'could not check a link'))
            .finally(() => socket.close(tryAgainCode));
        }, waitMs).unref();
        socket.once('close', () => clearTimeout(expiry));
      }
    }
    sendTo(socket, { type: 'ready' });
  }

  app.get('/socket', { websocket: true, schema: { hide: true } }, (socket) => {
    let silence = setTimeout(() => socket.terminate(), helloWithinMs);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (hello: Buffer) => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), silenceLimitMs);
      admit(socket, String(hello)).catch(() => socket.close(tryAgainCode));
      socket.on('message', () => {
        silence.refresh();
        sendTo(socket, { type: 'pong' });
      });
    });
  });

  // Membership is read for each event, so a removed member hears nothing more.
  signals.on(projectEventTopic, async (event) => {
    if (byUser.isEmpty) return;
    const members = await db
      .select({ userId: projectMembers.userId })
      .from(projectMembers)
      .where(eq(projectMembers.projectId, event.projectId));
    for (const { userId } of members) byUser.send(userId, event);
  });

  async function refreshLink({ linkId }: { linkId: string }): Promise<void> {
    await recheckLink(linkId);
    byLink.send(linkId, { type: 'review.updated' });
  }

  async function refreshAccount({ userId }: { userId: string }): Promise<void> {
    await byUser.closeInvalid(userId, (token) => findSession(db, token), socketCloseCodes.signedOut);
    byUser.send(userId, { type: 'account.updated' });
  }

  signals.on(linkChangedTopic, refreshLink);
  signals.on(accountChangedTopic, refreshAccount);
  signals.on(signalsResumed, async () => {
    for (const linkId of byLink.ids) await refreshLink({ linkId });
    for (const userId of byUser.ids) await refreshAccount({ userId });
  });
}
