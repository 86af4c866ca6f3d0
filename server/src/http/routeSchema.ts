import { errorSchema, type RouteSpec } from '@core/api/routeSpec';
import { z } from 'zod';

/** A route's declaration in the form that Fastify validates by and documents. */
export function schemaOf({ summary, access, query, body, consumes, response, produces }: RouteSpec) {
  const needsBearer =
    access === 'user' || access === 'reviewer' || (typeof access === 'object' && 'member' in access);
  const success = response ? { 200: response } : { 204: z.undefined() };
  return {
    summary,
    'x-access': access,
    security: needsBearer ? [{ bearer: [] }] : [],
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(consumes && { consumes: [consumes] }),
    ...(produces ? { produces: [produces] } : { response: { ...success, '4xx': errorSchema } }),
  };
}
