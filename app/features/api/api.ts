import axios from 'axios';
import type { Route } from '@core/api/routes';
import { endpoint } from './endpoint';
import { buildRequest, requestTimeoutMs, settle, type Client, type LooseArgs, type Reply } from './request';

async function send(route: Route, args: LooseArgs): Promise<Reply> {
  const sessionToken = args.token || args.origin ? undefined : endpoint.sessionToken;
  const { body, headers, ...request } = buildRequest(route, { ...args, token: args.token ?? sessionToken });
  const response = await axios.request<string>({
    ...request,
    // Without `false`, axios calls an empty body a form.
    headers: { 'Content-Type': false, ...headers },
    data: body,
    signal: args.signal,
    timeout: requestTimeoutMs,
    responseType: 'text',
    validateStatus: null,
  });
  if (response.status === 401 && sessionToken) endpoint.onUnauthorized?.();
  return { status: response.status, text: response.data, retryAfter: response.headers['retry-after'] };
}

export const callRoute = (route: Route, args: LooseArgs = {}) => settle(send(route, args), args);

/** `api('GET /projects/:id', { params: { id } })`. Throws an ApiError. */
export const api = callRoute as Client;
