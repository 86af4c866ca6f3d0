import { routes, type OnServer, type ParamsOf, type Route, type Routes } from '@core/api/routes';
import type { RouteSpec } from '@core/api/routeSpec';
import { languageOf, type Language } from '@core/languages';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { notFound } from '../core/errors';
import { translator, type Translate } from '../core/i18n';
import type { Database } from '../data/database';
import type { Services } from '../services';
import { identify, type Caller, type CallerOf } from './guards';
import { atMostOnce } from './idempotency';
import { requireMember } from './membership';
import { schemaOf } from './routeSchema';

interface CallBasics {
  request: FastifyRequest;
  reply: FastifyReply;
  language: Language;
  t: Translate;
}

/** For a route that `consumes` a stream, read `request.raw`. */
export type Call<R extends Route> = CallBasics &
  CallerOf<Routes[R]['access']> & {
    params: ParamsOf<R>;
    query: OnServer<R, 'query'>;
    body: OnServer<R, 'body'>;
  };

/** A route that `produces` something else than JSON returns its text, bytes or stream, or the sent `reply`. */
type Answer<R extends Route> = Promise<
  Routes[R] extends { response: unknown } ? OnServer<R, 'response'> : unknown
>;

type UntypedCall = CallBasics & Caller & { params: unknown; query: unknown; body: unknown };

/** Serves the routes of `core/src/api`, applying each one's schemas and access rule. */
export class Router {
  private readonly callers = new WeakMap<FastifyRequest, Caller>();

  constructor(
    private readonly app: FastifyInstance,
    private readonly services: Services,
  ) {}

  handle<R extends Route>(route: R, handler: (call: Call<R>) => Answer<R>): void {
    this.add(route, (call) => handler(call as unknown as Call<R>));
  }

  /**
   * The handler runs in one transaction, and an `Idempotency-Key` makes a repeat give the first answer.
   * `admit` runs before it, for a check whose count must outlast a refusal.
   */
  transact<R extends Route>(
    route: R,
    handler: (call: Call<R> & { tx: Database }) => Answer<R>,
    admit?: (call: Call<R>) => Promise<void>,
  ): void {
    const { db, secrets } = this.services;
    const { response }: RouteSpec = routes[route];
    this.add(route, async (call) => {
      const { request, reply, body } = call;
      const key = request.headers['idempotency-key'];
      await admit?.(call as unknown as Call<R>);
      const json = await db.transaction(async (tx) => {
        const act = async () => {
          const answer = await handler({ ...(call as unknown as Call<R>), tx });
          return response ? JSON.stringify(z.encode(response, answer)) : '';
        };
        const identity = [call.user?.id ?? call.reviewer?.id, request.method, request.url, key].join(' ');
        return key ? atMostOnce(tx, secrets, { identity, body }, act) : act();
      });
      if (!response) return undefined;
      reply.type('application/json; charset=utf-8');
      return json;
    });
  }

  private add(route: Route, handler: (call: UntypedCall) => Promise<unknown>): void {
    const { app, services, callers } = this;
    const spec: RouteSpec = routes[route];
    const [method = '', url = ''] = route.split(' ');
    app.route({
      method,
      url,
      schema: schemaOf(spec),
      onRequest: async (request) => {
        callers.set(request, await identify(services, spec.access, request));
        const params = Object.entries(request.params as Record<string, string>);
        if (params.some(([name, value]) => /^id$|Id$/.test(name) && !z.guid().safeParse(value).success))
          throw notFound();
      },
      handler: async (request, reply) => {
        const caller = callers.get(request) ?? {};
        const { params, query, body } = request;
        const language = languageOf(request.headers['accept-language']);
        const membership = await this.membership(spec, caller, request);
        if (spec.produces) reply.type(spec.produces);
        const t = translator(language);
        const answer = await handler({
          ...caller,
          ...membership,
          params,
          query,
          body,
          request,
          reply,
          language,
          t,
        });
        return spec.response || spec.produces ? answer : reply.code(204).send();
      },
    });
  }

  private membership({ access }: RouteSpec, { user }: Caller, request: FastifyRequest) {
    if (typeof access === 'string' || !('member' in access)) return undefined;
    const holder = (access.idIn ? request.body : request.params) as Record<string, string | undefined>;
    const id = holder[access.idIn ?? 'id'];
    if (!user || !id) throw notFound();
    return requireMember(this.services.db, user.id, access.member, id, access.role);
  }
}
