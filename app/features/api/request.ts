import type { OnWire, ParamsOf, Route } from '@core/api/routes';
import { setOnline } from '@data/connectivity';
import { currentLanguage } from '@i18n/i18n';
import { newId } from '@utils/newId';
import { ApiError } from './ApiError';
import { endpoint } from './endpoint';

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

interface Options {
  /** Send the same key again to repeat a POST safely. A new one is made by default. */
  idempotencyKey?: string;
  /** A bearer token in place of the session's. */
  token?: string;
  /** Another server than the app's own. It never gets the session's token. */
  origin?: string;
  signal?: AbortSignal;
}

export type Args<R extends Route> = Options &
  Part<'params', ParamsOf<R>> &
  Part<'query', OnWire<R, 'query'>> &
  Part<'body', OnWire<R, 'body'>>;
export type Answer<R extends Route> = OnWire<R, 'response'>;
export type Client = <R extends Route>(
  route: R,
  ...args: object extends Args<R> ? [args?: Args<R>] : [args: Args<R>]
) => Promise<Answer<R>>;

export interface LooseArgs extends Options {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export const requestTimeoutMs = 30_000;

export function buildRequest(
  route: Route,
  { params, query, body, idempotencyKey, token, origin }: LooseArgs,
) {
  const [method = '', template = ''] = route.split(' ');
  const path = template.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
  const search = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
  const headers: Record<string, string> = { 'Accept-Language': currentLanguage() };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (method === 'POST') headers['Idempotency-Key'] = idempotencyKey ?? newId();
  if (body !== undefined) headers['Content-Type'] = 'application/json';
  return {
    method,
    url: `${origin || endpoint.origin}${path}${search && `?${search}`}`,
    headers,
    body: body === undefined ? undefined : JSON.stringify(body),
  };
}

export interface Reply {
  status: number;
  text: string;
  retryAfter?: string | null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Turns a transport's outcome into the answer or an ApiError, and notes whether the server is there. */
export async function settle(sending: Promise<Reply>, { origin, signal }: Options): Promise<unknown> {
  const { status, text, retryAfter } = await sending.catch((cause): Reply => {
    if (signal?.aborted) throw cause;
    return { status: 0, text: '' };
  });
  const body = parseJson(text);
  const succeeded = status >= 200 && status < 300;
  // A page in place of JSON is a Wi-Fi portal, or some other site.
  const error = !succeeded
    ? new ApiError(status, body, retryAfter)
    : text && body === undefined
      ? new ApiError(0)
      : undefined;
  if (!origin || origin === endpoint.origin) setOnline(!error?.offline);
  if (error) throw error;
  return body;
}
