import { socketCloseCodes, type ThreadMessage } from '@core/api/events';
import type { WebSocket } from '@fastify/websocket';
import type { ReviewerRow, ShareLinkRow } from '../data/schema/review';
import { findActiveLink } from '../http/credentials';
import type { Services } from '../services';
import { sendTo, SocketGroups, tryAgainCode } from './socketGroups';

type ThreadFor = (reviewer: ReviewerRow) => ThreadMessage;

/** Gives nothing for a thread that is gone, hidden from this link, or too long to send. */
export type ThreadReader = (
  link: ShareLinkRow,
  threadId: string,
  origin: string,
) => Promise<ThreadFor | undefined>;

interface Page {
  linkToken: string;
  reviewerToken?: string;
  origin: string;
}

const longestTimerMs = 2 ** 31 - 1;

/** The Review pages that are connected to this process. */
export class LinkPages {
  private readonly byLink = new SocketGroups<Page>();
  private readonly lastTurns = new Map<string, Promise<void>>();

  constructor(
    private readonly services: Services,
    private readonly readThread: ThreadReader,
  ) {}

  get linkIds(): string[] {
    return this.byLink.ids;
  }

  async admit(socket: WebSocket, page: Page): Promise<void> {
    const link = (await findActiveLink(this.services.db, page.linkToken))?.link;
    if (!link) return socket.close(socketCloseCodes.linkInactive);
    if (socket.readyState !== socket.OPEN) return;
    this.byLink.add(link.id, socket, page);
    sendTo(socket, { type: 'ready' });
    if (!link.expiresAt) return;
    // The link may have been extended meanwhile, so the client is sent to ask again.
    const waitMs = Math.min(link.expiresAt.getTime() - Date.now(), longestTimerMs);
    const expiry = setTimeout(() => {
      findActiveLink(this.services.db, page.linkToken).then(
        (visit) => socket.close(visit ? tryAgainCode : socketCloseCodes.linkInactive),
        () => socket.close(tryAgainCode),
      );
    }, waitMs).unref();
    socket.once('close', () => clearTimeout(expiry));
  }

  /** A link's changes take turns, so that an older reading of a thread never overtakes a newer one. */
  refresh(linkId: string, threadId?: string): void {
    const turn = Promise.resolve(this.lastTurns.get(linkId))
      .then(() => this.tell(linkId, threadId))
      .catch((error: unknown) => {
        this.services.log.warn({ err: error }, 'could not update the pages of a link');
        for (const [socket] of this.byLink.of(linkId)) socket.close(tryAgainCode);
      })
      .finally(() => this.lastTurns.get(linkId) === turn && this.lastTurns.delete(linkId));
    this.lastTurns.set(linkId, turn);
  }

  /** The link and its reviewers are checked each time, so a revocation or a new passcode holds at once. */
  private async tell(linkId: string, threadId: string | undefined): Promise<void> {
    const pages = this.byLink.of(linkId);
    if (!pages[0]) return;
    const reviewerTokens = pages.flatMap(([, page]) => page.reviewerToken ?? []);
    const visit = await findActiveLink(this.services.db, pages[0][1].linkToken, reviewerTokens);
    if (!visit) return pages.forEach(([socket]) => socket.close(socketCloseCodes.linkInactive));

    const byOrigin = new Map<string, ThreadFor | undefined>();
    for (const [socket, { reviewerToken, origin }] of pages) {
      const reviewer = visit.reviewerOf(reviewerToken);
      if (reviewer && threadId && !byOrigin.has(origin))
        byOrigin.set(origin, await this.readThread(visit.link, threadId, origin));
      sendTo(socket, (reviewer && byOrigin.get(origin)?.(reviewer)) ?? { type: 'review.updated' });
    }
  }
}
