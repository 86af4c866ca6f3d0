import { languageOf } from '@core/languages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../core/errors';
import { isDiskFull, isLostRace, isUnreachable } from '../core/faults';
import { translator } from '../core/i18n';

type SchemaIssue = NonNullable<FastifyError['validation']>[number];

function invalidField({ keyword, instancePath, params }: SchemaIssue, part = 'body'): HttpError {
  const field = instancePath.slice(1).replaceAll('/', '.') || part;
  const limit = Number(params.minimum ?? params.maximum);
  const measure = params.origin === 'string' ? 'length' : params.origin === 'array' ? 'count' : 'value';
  let reason = 'malformed';
  if (keyword === 'too_small') reason = measure !== 'value' && limit === 1 ? 'missing' : `${measure}_low`;
  if (keyword === 'too_big') reason = `${measure}_high`;
  if (keyword === 'invalid_type') reason = 'type';
  if (keyword === 'invalid_value') reason = 'choice';
  if (params.format === 'email') reason = 'email';
  if (keyword === 'invalid_format' && /color$/i.test(field)) reason = 'color';
  const values = { field, limit, expected: String(params.expected), choices: String(params.values) };
  return new HttpError(400, `validation:invalid_${reason}`, values, { field });
}

function refusalFor(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation?.[0]) return invalidField(error.validation[0], error.validationContext);
  if (error.statusCode === 413) return new HttpError(413, 'common:request_too_large');
  if (error.statusCode && error.statusCode < 500)
    return new HttpError(error.statusCode, 'common:unreadable_request');
  if (isDiskFull(error)) return new HttpError(507, 'common:disk_full');
  if (isLostRace(error)) return new HttpError(409, 'common:changed_meanwhile');
  if (isUnreachable(error))
    return new HttpError(503, 'common:store_unreachable', {}, { retryAfterSeconds: 5 });
  return new HttpError(500, 'common:internal');
}

/** Every failure leaves as `{error: {code, message}}`, and never with an exception's own text. */
export function answerError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, key, values, extras } = refusalFor(error);
  // The route's pattern is logged, because its address may hold a token.
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'a request failed');
  if (extras.retryAfterSeconds) reply.header('retry-after', extras.retryAfterSeconds);
  const message = translator(languageOf(request.headers['accept-language']))(key, values);
  for (const header of ['content-length', 'content-disposition', 'content-encoding'])
    reply.removeHeader(header);
  reply.code(status).type('application/json; charset=utf-8').header('cache-control', 'no-store');
  void reply.send({ error: { code, message, field: extras.field } });
}
