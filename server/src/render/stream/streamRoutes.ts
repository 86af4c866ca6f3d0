import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { shortSides, streamRenditions } from '@core/render/renditions';
import { frameAt } from '@core/timeline/frames';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError, notFound } from '../../core/errors';
import type { Router } from '../../http/router';
import { sendBytes } from '../../http/sendBytes';
import { subjectOf } from '../addresses';
import { withoutNegativeDelays } from '../mp4/boxes';
import { fragment, initSection } from '../mp4/fragments';
import type { RenderPlan } from '../plans';
import type { Renderer } from '../renderer';
import { segmentPiece, stillPiece } from '../work/pieces';
import { mainPlaylist, trackPlaylist } from './playlists';
import { streamTrack } from './tracks';

const thumbnailShortSide = 180;
const posterMs = 1000;

/** Aborts when the caller has gone, as a player does each time it seeks. */
function whileConnected(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const leave = () => controller.abort(new HttpError(499, 'common:unreadable_request'));
  if (reply.raw.destroyed) leave();
  reply.raw.once('close', leave);
  return controller.signal;
}

/**
 * B-frames get negative delays, as CMAF asks, since not every HLS player reads an edit list. ffmpeg's reader does
 * read one, and with negative delays shows every picture two frames late.
 */
const readsWithFfmpeg = ({ headers }: FastifyRequest) => /^(Lavf|libmpv)/.test(headers['user-agent'] ?? '');

async function sendPlaylist(reply: FastifyReply, text: string) {
  reply.header('vary', 'accept-encoding');
  if (!/\bgzip\b/.test(String(reply.request.headers['accept-encoding']))) return text;
  reply.header('content-encoding', 'gzip');
  return promisify(gzip)(text);
}

export function streamRoutes(router: Router, renderer: Renderer): void {
  const { planOf, cache, supply } = renderer;

  router.handle('GET /stream/:ticket/main.m3u8', async ({ ticket, reply }) => {
    const plan = await planOf(subjectOf(ticket));
    // An unsaved timeline is a quick look, and not worth 1080p.
    const renditions = plan.subject.kind === 'preview' ? (['540p'] as const) : streamRenditions;
    const stored = await cache.sizesOf(renditions.flatMap((rendition) => plan.segmentKeys(rendition)));
    // The player needs two more round trips before it asks for this.
    const first = segmentPiece(plan, '540p', 0);
    if (!stored.has(first.key)) await supply.order(first);
    return sendPlaylist(reply, mainPlaylist(plan, renditions, stored));
  });

  router.handle('GET /stream/:ticket/:track/list.m3u8', async ({ ticket, params, reply }) => {
    const { track, lengths } = streamTrack(renderer, await planOf(subjectOf(ticket)), params.track);
    return sendPlaylist(
      reply,
      trackPlaylist(lengths.map((length) => (length * track.packetTicks) / track.timescale)),
    );
  });

  router.handle('GET /stream/:ticket/:track/:part', async ({ ticket, params, request, reply }) => {
    const { lengths, read, ...named } = streamTrack(renderer, await planOf(subjectOf(ticket)), params.track);
    const track = readsWithFfmpeg(request) ? withoutNegativeDelays(named.track) : named.track;
    const isInit = params.part === 'init.mp4';
    const part = isInit ? 0 : Number(/^(\d+)\.m4s$/.exec(params.part)?.[1]);
    if (!(part < lengths.length)) throw notFound();
    const packets = await read(part, whileConnected(reply));
    const firstPacket = lengths.slice(0, part).reduce((sum, length) => sum + length, 0);
    const bytes = isInit ? initSection(track, packets.config) : fragment(track, packets, part, firstPacket);
    return sendBytes(reply, bytes, { type: track.size ? 'video/mp4' : 'audio/mp4' });
  });

  async function sendStill(reply: FastifyReply, plan: RenderPlan, frame: number, shortSide: number) {
    const piece = stillPiece(plan, Math.min(frame, plan.frameCount - 1), shortSide);
    return sendBytes(reply, await supply.read(piece, whileConnected(reply)), { maxAgeSeconds: 600 });
  }

  router.handle('GET /stream/:ticket/frame.jpg', async ({ ticket, query, reply }) => {
    const plan = await planOf(subjectOf(ticket));
    return sendStill(reply, plan, frameAt(query.timeMs, plan.timeline.canvas.fps), shortSides['540p']);
  });

  router.handle('GET /stream/:ticket/thumbnail.jpg', async ({ ticket, query, reply }) => {
    const plan = await planOf(subjectOf(ticket));
    const frame = frameAt(Math.round(query.timeMs / 1000) * 1000, plan.timeline.canvas.fps);
    return sendStill(reply, plan, frame, thumbnailShortSide);
  });

  router.handle('GET /posters/:ticket/poster.jpg', async ({ ticket, reply }) => {
    const plan = await planOf(subjectOf(ticket));
    // Many videos open on black.
    const frame = Math.min(frameAt(posterMs, plan.timeline.canvas.fps), plan.frameCount >> 1);
    return sendStill(reply, plan, frame, shortSides['540p']);
  });
}
