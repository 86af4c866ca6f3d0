import { commentPlacer } from '@core/review/commentPlacer';
import { premiereMarkers, resolveMarkers } from '@core/review/markers';
import { threadsOf } from '@core/review/threads';
import { canvasSize } from '@core/timeline/canvas';
import { frameAt } from '@core/timeline/frames';
import { frameCountOf } from '@core/timeline/placement';
import { formatTimecode } from '@core/timeline/timecode';
import contentDisposition from 'content-disposition';
import { stringify } from 'csv-stringify/sync';
import { eq, inArray } from 'drizzle-orm';
import { found } from '../core/errors';
import type { Translate } from '../core/i18n';
import type { Database } from '../data/database';
import { versions, type VersionRow } from '../data/schema/projects';
import { comments, shareLinks } from '../data/schema/review';
import { documentAddress, documentId } from '../http/documentTickets';
import type { Router } from '../http/router';
import { loadVersion } from '../projects/versionLog';
import type { Services } from '../services';
import { titleOf } from './projectTitle';
import { upToVersion } from './readComments';

const formats = [
  { format: 'csv', ending: 'comments.csv', type: 'text/csv' },
  { format: 'resolve', ending: 'Resolve.edl', type: 'text/plain' },
  { format: 'premiere', ending: 'Premiere.xml', type: 'application/xml' },
] as const;

async function threadsOn(db: Database, version: VersionRow) {
  const rows = await db
    .select({ comment: comments, linkLabel: shareLinks.label })
    .from(comments)
    .leftJoin(shareLinks, eq(shareLinks.id, comments.shareLinkId))
    .where(upToVersion(db, version));
  const homeIds = [...new Set(rows.map(({ comment }) => comment.versionId))];
  const homes = (await db.select().from(versions).where(inArray(versions.id, homeIds))).map(
    ({ id, number, timeline }) => ({ id, number, place: commentPlacer(timeline, version.timeline) }),
  );
  return threadsOf(
    rows.map(({ comment, linkLabel }) => {
      const { number, place } = found(homes.filter(({ id }) => id === comment.versionId));
      return {
        ...comment,
        linkLabel,
        number,
        shown: place(comment),
        createdAt: comment.createdAt.toISOString(),
      };
    }),
  );
}
type Threads = Awaited<ReturnType<typeof threadsOn>>;

function spreadsheet(threads: Threads, { timeline }: VersionRow, t: Translate): string {
  const word = (key: string) => t(`review:csv.${key}`);
  const rows = threads.flatMap(({ comment: { shown, resolved, number }, comment, replies }, index) =>
    [comment, ...replies]
      .filter(({ deleted }) => !deleted)
      .map((entry) => ({
        thread: index + 1,
        time: formatTimecode(shown.timeMs),
        until: shown.endMs === null ? '' : formatTimecode(shown.endMs),
        frame: frameAt(shown.timeMs, timeline.canvas.fps),
        version: `v${number}`,
        name: entry.authorName,
        kind: word(entry.audienceId ? (entry.parentId ? 'reply' : 'comment') : 'teamNote'),
        text: entry.text,
        state: word(resolved ? 'resolved' : 'open'),
        footage: shown.cut ? word('cut') : '',
        drawing: entry.annotation ? word('yes') : '',
        link: entry.linkLabel,
        written: entry.createdAt,
      })),
  );
  const keys = 'thread time until frame version name kind text state footage drawing link written'.split(' ');
  const columns = keys.map((key) => ({ key, header: word(key) }));
  // Without the byte order mark, Excel reads Japanese as another encoding.
  return stringify(rows, {
    columns,
    header: true,
    bom: true,
    quoted: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_empty: true,
  });
}

const markerSheet = (threads: Threads, { timeline }: VersionRow, title: string) => ({
  title,
  fps: timeline.canvas.fps,
  frameCount: frameCountOf(timeline),
  ...canvasSize(timeline.canvas),
  markers: threads.map(({ comment, replies }) => ({
    ...comment.shown,
    name: comment.authorName,
    text: [comment.text, ...replies.map(({ authorName, text }) => `${authorName}: ${text}`)]
      .join('\n')
      .trim(),
    resolved: comment.resolved,
  })),
});

/** Comments as files for a spreadsheet, DaVinci Resolve and Premiere. */
export function commentFileRoutes(router: Router, services: Services): void {
  const { db } = services;
  const nameOf = async ({ projectId, number }: VersionRow) => `${await titleOf(db, projectId)} v${number}`;
  const fileName = (name: string, ending: string) => `${name.replace(/[\\/:*?"<>|]/g, '_')} ${ending}`;

  router.handle('GET /versions/:id/comment-files', async ({ projectId, params, viewer }) => {
    const name = await nameOf(await loadVersion(db, projectId, params.id));
    const address = documentAddress(services, viewer, 'comment-files', { id: params.id, projectId });
    return {
      items: formats.map(({ format, ending }) => ({
        format,
        fileName: fileName(name, ending),
        url: `${address}/${format}`,
      })),
    };
  });

  router.handle('GET /comment-files/:ticket/:format', async ({ projectId, params, ticket, reply, t }) => {
    const { format, ending, type } = found(formats.filter((known) => known.format === params.format));
    const version = await loadVersion(db, projectId, documentId(ticket, 'comment-files'));
    const [name, threads] = [await nameOf(version), await threadsOn(db, version)];
    reply
      .type(`${type}; charset=utf-8`)
      .header('content-disposition', contentDisposition(fileName(name, ending)));
    if (format === 'csv') return spreadsheet(threads, version, t);
    return (format === 'resolve' ? resolveMarkers : premiereMarkers)(markerSheet(threads, version, name));
  });
}
