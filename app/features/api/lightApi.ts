import type { Route } from '@core/api/routes';
import { buildRequest, requestTimeoutMs, settle, type Client, type LooseArgs, type Reply } from './request';

async function send(route: Route, args: LooseArgs): Promise<Reply> {
  const { url, ...init } = buildRequest(route, args);
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, requestTimeoutMs);
  args.signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return {
      status: response.status,
      text: await response.text(),
      retryAfter: response.headers.get('Retry-After'),
    };
  } finally {
    clearTimeout(timer);
    args.signal?.removeEventListener('abort', abort);
  }
}

/** `api` without axios and without the session, for the Review page. */
export const lightApi = ((route: Route, args: LooseArgs = {}) => settle(send(route, args), args)) as Client;
