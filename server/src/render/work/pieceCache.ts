import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { and, eq, inArray, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { renderCache } from '../../data/schema/render';
import { defineTopic } from '../../data/signals';
import { cacheFolder } from '../../data/storage/storage';
import type { Services } from '../../services';
import type { FailureCause } from './failures';

/** These pieces are stored, or the work on them has ended without them. */
export const piecesTopic = defineTopic<{ keys: string[]; failure?: FailureCause }>('render-pieces');

export const storageKeyOf = (projectId: string, key: string): string => `${cacheFolder(projectId)}/${key}`;

const claimEnd = sql`now() + interval '6 seconds'`;
const claimRenewalMs = 1500;
const touchAfterMs = 60_000;

/** Rendered pieces by key: the bytes in storage, and in the database what exists and who is making what. */
export class PieceCache {
  private readonly maker = randomUUID();

  constructor(
    private readonly services: Services,
    private readonly onStored: () => void,
  ) {}

  /** The sizes of those that are stored. */
  async sizesOf(keys: string[]): Promise<Map<string, number>> {
    const rows = await this.services.db
      .select({ key: renderCache.key, sizeBytes: renderCache.sizeBytes })
      .from(renderCache)
      .where(and(inArray(renderCache.key, keys), isNotNull(renderCache.sizeBytes)));
    return new Map(rows.map(({ key, sizeBytes }) => [key, sizeBytes ?? 0]));
  }

  async isClaimed(key: string): Promise<boolean> {
    const claimed = and(eq(renderCache.key, key), sql`${renderCache.claimedUntil} > now()`);
    return (await this.services.db.$count(renderCache, claimed)) > 0;
  }

  async touch(keys: string[]): Promise<void> {
    // Skipping rows that others are writing rules out a deadlock, and those rows are fresh anyway.
    const { db } = this.services;
    const free = db
      .select({ key: renderCache.key })
      .from(renderCache)
      .where(inArray(renderCache.key, keys))
      .for('update', { skipLocked: true });
    await db
      .update(renderCache)
      .set({ usedAt: sql`now()` })
      .where(inArray(renderCache.key, free));
  }

  /** A file that is gone or damaged counts as never made, so the cache's folder can be deleted at any time. */
  async read(key: string): Promise<Buffer | undefined> {
    const { db, storage } = this.services;
    const [row] = await db.select().from(renderCache).where(eq(renderCache.key, key));
    if (!row || row.sizeBytes === null || row.crc32 === null) return undefined;
    const storageKey = storageKeyOf(row.projectId, key);
    const bytes = await storage
      .read(storageKey)
      .then(async (stream: Readable) => Buffer.concat(await stream.toArray()))
      .catch(async (error: unknown) => {
        if ((await storage.size(storageKey)) !== undefined) throw error;
      });
    if (bytes?.length !== row.sizeBytes || crc32(bytes) !== row.crc32) {
      await db.delete(renderCache).where(and(eq(renderCache.key, key), eq(renderCache.crc32, row.crc32)));
      return undefined;
    }
    if (Date.now() - row.usedAt.getTime() > touchAfterMs) await this.touch([key]);
    return bytes;
  }

  /** Runs `make` with those keys that are neither stored nor being made, and keeps others off them meanwhile. */
  async withClaims(projectId: string, keys: string[], make: (claimed: Set<string>) => Promise<void>) {
    const { db, signals, log } = this.services;
    const { maker } = this;
    const rows = await db
      .insert(renderCache)
      // In one order everywhere, so that two claims cannot deadlock.
      .values([...new Set(keys)].sort().map((key) => ({ key, projectId, maker, claimedUntil: claimEnd })))
      .onConflictDoUpdate({
        target: renderCache.key,
        set: { maker, claimedUntil: claimEnd },
        setWhere: lt(renderCache.claimedUntil, sql`now()`),
      })
      .returning({ key: renderCache.key });
    const claimed = rows.map(({ key }) => key);
    if (claimed.length === 0) return;

    const unmade = and(
      inArray(renderCache.key, claimed),
      eq(renderCache.maker, maker),
      isNull(renderCache.sizeBytes),
    );
    const renewal = setInterval(() => {
      db.update(renderCache)
        .set({ claimedUntil: claimEnd })
        .where(unmade)
        .catch((error: unknown) => log.warn({ err: error }, 'could not renew a claim'));
    }, claimRenewalMs);
    try {
      await make(new Set(claimed));
    } finally {
      clearInterval(renewal);
      const released = await db.delete(renderCache).where(unmade).returning({ key: renderCache.key });
      if (released.length > 0) await signals.send(db, piecesTopic, { keys: released.map(({ key }) => key) });
    }
  }

  async store(projectId: string, key: string, bytes: Buffer): Promise<void> {
    const { db, storage, signals } = this.services;
    await storage.put(storageKeyOf(projectId, key), bytes, { volatile: true });
    const facts = {
      sizeBytes: bytes.length,
      crc32: crc32(bytes),
      maker: this.maker,
      claimedUntil: null,
      usedAt: sql`now()`,
    };
    await db
      .insert(renderCache)
      .values({ key, projectId, ...facts })
      .onConflictDoUpdate({ target: renderCache.key, set: facts });
    await signals.send(db, piecesTopic, { keys: [key] });
    this.onStored();
  }
}
