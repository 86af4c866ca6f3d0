import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { notFound } from '../core/errors';
import type { Services } from '../services';
import { answerError } from './errorAnswers';
import { compileValidator } from './validation';

const largestJsonBytes = 2 * 1024 ** 2;

/** Fastify with everything that all routes share, and no route of the product yet. */
export async function createHttpServer({ settings, log }: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log.child(
      {},
      { level: settings.LOG_LEVEL === 'silent' ? 'silent' : 'warn' },
    ) as FastifyBaseLogger,
    // Addresses hold tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    bodyLimit: largestJsonBytes,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 1000, ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));

  // Many clients declare JSON on calls that have no body.
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  app.addContentTypeParser('application/octet-stream', (_request, _stream, done) => done(null));

  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });
  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    log.debug({
      method: request.method,
      route: request.routeOptions.url,
      statusCode,
      ms: Math.round(elapsedTime),
    });
  });

  const ownOrMade = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        // Helmet's defaults upgrade to HTTPS and forbid blob:, and either breaks playback on a plain host.
        upgradeInsecureRequests: null,
        imgSrc: ownOrMade,
        mediaSrc: ownOrMade,
        connectSrc: ownOrMade,
        workerSrc: ownOrMade,
        fontSrc: ownOrMade,
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // Chat authorization runs in a pop-up that must be able to report back.
    crossOriginOpenerPolicy: false,
    // Chat apps show a link's poster from their own origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Video Review Editing', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
