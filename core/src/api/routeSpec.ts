import { z } from 'zod';
import { limits } from '../limits';

/** Things that belong to a project, and so are open to its members. */
export type ProjectResource =
  | 'project'
  | 'version'
  | 'asset'
  | 'comment'
  | 'shareLink'
  | 'suggestion'
  | 'suggestionRun'
  | 'export'
  | 'integration';

/** What a signed media address opens. */
export type TicketScope = 'version' | 'asset' | 'export' | 'frame' | 'document';

/**
 * Who may call a route.
 * - `member`: of the project that holds the resource named by `:id`, or by the body's field `idIn`.
 * - `link`: anyone who has the active review link `:token`. `reviewer` also needs that link's reviewer token.
 * - `ticket`: anyone who has the signed `:ticket`, while the person or link that it was made for has access.
 */
export type Access =
  | 'public'
  | 'user'
  | 'link'
  | 'reviewer'
  | { member: ProjectResource; idIn?: string; role?: 'owner' }
  | { ticket: TicketScope };

export interface RouteSpec {
  summary: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The media type of a body that is streamed and not JSON. */
  consumes?: string;
  /** A JSON answer. With neither this nor `produces`, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  produces?: string;
}

export type RouteName = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export const defineRoutes = <const Routes extends Record<RouteName, RouteSpec>>(routes: Routes) => routes;

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(1000).default(limits.pageSize),
});

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('For people, in the language of Accept-Language'),
    field: z.string().optional().describe('Path of the field at fault, joined with dots'),
  }),
});
