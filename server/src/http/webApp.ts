import { readFile } from 'node:fs/promises';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { packagePath } from '../core/paths';

const webRoot = packagePath('dist/web');
const hidden = { schema: { hide: true } };

/** Tags for the head of a review link's page, already escaped; `undefined` for an inactive link. */
export type ReviewPageHead = (token: string) => Promise<string | undefined>;

/** The built web app: its files at the root, and its page at every address of the app and of a review link. */
export async function serveWebApp(app: FastifyInstance, reviewPageHead: ReviewPageHead): Promise<void> {
  await app.register(fastifyStatic, {
    root: webRoot,
    index: false,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) => {
      const isNamedByContent = /[.-][\da-f]{32}[.@]/.test(path);
      reply.header('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  async function sendPage(reply: FastifyReply, file: string, head = '') {
    const page = await readFile(`${webRoot}/${file}`, 'utf8');
    return reply.type('text/html; charset=utf-8').send(page.replace('</head>', () => `${head}</head>`));
  }

  app.get('/', hidden, (_request, reply) => reply.redirect('/app'));
  for (const path of ['/app', '/app/*'])
    app.get(path, hidden, (_request, reply) => sendPage(reply, 'index.html'));
  app.get<{ Params: { token: string } }>('/r/:token', hidden, async ({ params }, reply) => {
    // Mail and chat apps often take the full stop or the words after a link to be part of it.
    const token = /^([\w-]+)[^\w-]/.exec(params.token)?.[1];
    if (token) return reply.redirect(`/r/${token}`);
    const head = await reviewPageHead(params.token);
    return sendPage(reply.code(head === undefined ? 410 : 200), 'review.html', head);
  });
}
