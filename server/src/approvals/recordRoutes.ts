import { languageOf } from '@core/languages';
import contentDisposition from 'content-disposition';
import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { translator } from '../core/i18n';
import { pageOf, readCursor } from '../data/pagination';
import { approvalHistory } from '../data/schema/approvals';
import { documentAddress, documentId } from '../http/documentTickets';
import type { Router } from '../http/router';
import type { Ticket } from '../http/tickets';
import type { Services } from '../services';
import { historyOf, summarize } from './history';
import { loadApprovals } from './records';
import { loadSignOff } from './signOff';
import { signOffCsv } from './signOffCsv';
import { signOffPage } from './signOffPage';

const teamMark = ':team';

/** Whose copy it is lies inside the signature, so that no edit of an address reveals the notes. */
function copyOf(ticket: Ticket, projectId: string) {
  const id = documentId(ticket, 'sign-off');
  return { projectId, versionId: id.replace(teamMark, ''), forTeam: id.endsWith(teamMark) };
}

export function recordRoutes(services: Services, router: Router): void {
  const { db } = services;

  router.handle('GET /projects/:id/approval-history', async ({ projectId, query, t }) => {
    const before = readCursor(query.cursor, z.int());
    const rows = await historyOf(
      db,
      projectId,
      before === undefined ? undefined : lt(approvalHistory.id, before),
    ).limit(query.limit + 1);
    const approvals = await loadApprovals(db, projectId);
    const entries = rows.map((entry) => ({ ...entry, summary: summarize(t, approvals, entry) }));
    return pageOf(entries, query.limit, ({ id }) => id);
  });

  router.handle('GET /versions/:id/sign-off', async ({ projectId, params, query, viewer, language }) => {
    const id = query.copy === 'team' ? params.id + teamMark : params.id;
    const address = documentAddress(services, viewer, 'sign-off', { id, projectId });
    return {
      pageUrl: `${address}/page?${new URLSearchParams({ language, timeZone: query.timeZone })}`,
      csvUrl: `${address}/csv?language=${language}`,
    };
  });

  // The address carries the app's language, which the browser that opens it may not share.
  router.handle('GET /sign-off/:ticket/page', async ({ projectId, ticket, query, reply }) => {
    const language = languageOf(query.language);
    const signOff = await loadSignOff(db, translator(language), copyOf(ticket, projectId));
    reply.type('text/html; charset=utf-8');
    return signOffPage(signOff, language, query.timeZone);
  });

  router.handle('GET /sign-off/:ticket/csv', async ({ projectId, ticket, query, reply }) => {
    const t = translator(languageOf(query.language));
    const signOff = await loadSignOff(db, t, copyOf(ticket, projectId));
    const kind = t(`approvals:signOff.${signOff.forTeam ? 'teamTitle' : 'title'}`);
    const name = `${signOff.title} v${signOff.version.number} ${kind}.csv`;
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', contentDisposition(name.replace(/[\\/:*?"<>|]/g, '_')));
    return signOffCsv(t, signOff);
  });
}
