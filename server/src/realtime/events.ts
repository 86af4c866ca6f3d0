import type { ProjectEvent } from '@core/api/events';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../data/database';
import { prepared } from '../data/prepared';
import { projects } from '../data/schema/projects';
import { defineTopic, type Signals } from '../data/signals';

export type EventSubscriber = (tx: Database, event: ProjectEvent) => Promise<void>;

export const projectEventTopic = defineTopic<ProjectEvent>('project-event');
export const linkChangedTopic = defineTopic<{ linkId: string; threadId?: string }>('link-changed');
export const accountChangedTopic = defineTopic<{ userId: string }>('account-changed');

const excerptLength = 200;
const gatherMs = 1000;

const titleById = prepared((db) =>
  db
    .select({ title: projects.title })
    .from(projects)
    .where(eq(projects.id, sql.placeholder('id'))),
);

/** Tells other capabilities and open sockets what happened. Pass the transaction: sockets hear once it commits. */
export class Events {
  private readonly subscribers: EventSubscriber[] = [];
  private readonly waiting = new Set<string>();

  constructor(private readonly signals: Signals) {}

  subscribe(subscriber: EventSubscriber): void {
    this.subscribers.push(subscriber);
  }

  /** For the project's members only. */
  async publish(tx: Database, details: Omit<ProjectEvent, 'projectTitle'>): Promise<void> {
    const [project] = await titleById(tx).execute({ id: details.projectId });
    if (!project) return;
    const text = details.text && [...details.text].slice(0, excerptLength).join('');
    const event = { ...details, text, projectTitle: project.title };
    for (const subscriber of this.subscribers) await subscriber(tx, event);
    await this.signals.send(tx, projectEventTopic, event);
  }

  /** For a committed change that a crowd makes all the time: those within a second share one event, which may be lost. */
  publishSoon(db: Database, event: Pick<ProjectEvent, 'type' | 'projectId'>): void {
    const key = `${event.type} ${event.projectId}`;
    if (this.waiting.has(key)) return;
    this.waiting.add(key);
    setTimeout(() => {
      this.waiting.delete(key);
      // Sockets refetch anyway once the database is back.
      this.publish(db, event).catch(() => undefined);
    }, gatherMs).unref();
  }

  /**
   * Makes the links' open pages ask again what they may see, and closes those whose link is now inactive.
   * If only one thread changed, name it: the pages are then sent that thread, and need not ask.
   */
  async linksChanged(tx: Database, linkIds: string[], threadId?: string): Promise<void> {
    for (const linkId of linkIds) await this.signals.send(tx, linkChangedTopic, { linkId, threadId });
  }

  /** Makes the users' open apps refetch, and closes those whose session has ended. */
  async accountsChanged(tx: Database, userIds: string[]): Promise<void> {
    for (const userId of userIds) await this.signals.send(tx, accountChangedTopic, { userId });
  }
}
