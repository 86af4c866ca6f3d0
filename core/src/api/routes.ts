import type { z } from 'zod';
import { accountRoutes } from './accounts.routes';
import { approvalRoutes } from './approvals.routes';
import { chatRoutes } from './chat.routes';
import { draftRoutes } from './drafts.routes';
import { mediaRoutes } from './media.routes';
import { notificationRoutes } from './notifications.routes';
import { projectRoutes } from './projects.routes';
import { renderRoutes } from './render.routes';
import { reviewRoutes } from './review.routes';
import { speechRoutes } from './speech.routes';
import { suggestionRoutes } from './suggestions.routes';
import { systemRoutes } from './system.routes';
import { teamRoutes } from './team.routes';

export type Routes = typeof systemRoutes &
  typeof accountRoutes &
  typeof projectRoutes &
  typeof draftRoutes &
  typeof teamRoutes &
  typeof mediaRoutes &
  typeof renderRoutes &
  typeof speechRoutes &
  typeof reviewRoutes &
  typeof approvalRoutes &
  typeof suggestionRoutes &
  typeof chatRoutes &
  typeof notificationRoutes;

/** The whole API. The server serves and documents it from here; the app imports only its types. */
export const routes: Routes = {
  ...systemRoutes,
  ...accountRoutes,
  ...projectRoutes,
  ...draftRoutes,
  ...teamRoutes,
  ...mediaRoutes,
  ...renderRoutes,
  ...speechRoutes,
  ...reviewRoutes,
  ...approvalRoutes,
  ...suggestionRoutes,
  ...chatRoutes,
  ...notificationRoutes,
};

export type Route = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R>, string>;

type Part = 'query' | 'body' | 'response';

/** A part of a call as it travels, which is how the client sees it. */
export type OnWire<R extends Route, P extends Part> =
  Routes[R] extends Record<P, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** The same part as the server sees it: defaults filled in, and moments as Dates. */
export type OnServer<R extends Route, P extends Part> =
  Routes[R] extends Record<P, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;
