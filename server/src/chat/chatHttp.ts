import axios, { type AxiosResponse } from 'axios';
import { useAgent } from 'request-filtering-agent';
import type { z } from 'zod';
import { HttpError } from '../core/errors';

type Reason =
  | 'unreachable'
  | 'private_address'
  | 'bad_address'
  | 'signed_out'
  | 'forbidden'
  | 'not_found'
  | 'refused'
  | 'busy'
  | 'wrong_service'
  | 'encrypted';

/** A chat service's refusal is never our own 401, which would sign the user out of this app. */
export class ChatFailure extends HttpError {
  constructor(
    readonly reason: Reason,
    readonly waitMs = 0,
  ) {
    super(
      reason === 'busy' ? 429 : 400,
      `chat:${reason}`,
      {},
      { retryAfterSeconds: Math.ceil(waitMs / 1000) },
    );
  }
}

export interface ChatRequest {
  method?: 'GET' | 'POST' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: object;
}

export type ChatHttp = <Answer>(request: ChatRequest, answer: z.ZodType<Answer>) => Promise<Answer>;

/** An address as people paste it: with no scheme, or in full-width letters. */
export function readAddress(typed: string): URL {
  const text = typed.normalize('NFKC');
  const url = URL.parse(text.includes('://') ? text : `https://${text}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username) throw new ChatFailure('bad_address');
  return url;
}

const longestWaitMs = 3_600_000;

function waitAskedFor({ headers, data }: AxiosResponse<{ retry_after_ms?: number } | undefined>): number {
  // Mattermost's reset is in seconds from now, and Rocket.Chat's is a moment in milliseconds.
  const reset = Number(headers['x-ratelimit-reset']);
  const asked = [
    Number(headers['retry-after']) * 1000,
    Number(data?.retry_after_ms),
    reset > 1e12 ? reset - Date.now() : reset * 1000,
  ];
  return Math.min(Math.max(asked.find(Number.isFinite) ?? 30_000, 1000), longestWaitMs);
}

const reasonsByStatus: Record<number, Reason> = {
  401: 'signed_out',
  403: 'forbidden',
  404: 'not_found',
  408: 'unreachable',
};

/** Requests to addresses that users gave. Private and loopback ones are refused unless they are in `allowedHosts`. */
export const createChatHttp =
  (allowedHosts: string[]): ChatHttp =>
  async ({ method = 'GET', url, headers, body }, answer) => {
    const { host, hostname, href } = readAddress(url);
    // The agent checks the address that a name resolves to, at the moment of connecting.
    const agent = allowedHosts.includes(host) || allowedHosts.includes(hostname) ? undefined : useAgent(href);
    const response = await axios
      .request({
        method,
        url: href,
        headers,
        data: body,
        httpAgent: agent,
        httpsAgent: agent,
        // A proxy or a redirect would get round that check.
        proxy: false,
        maxRedirects: 0,
        signal: AbortSignal.timeout(15_000),
        maxContentLength: 20 * 1024 ** 2,
        validateStatus: null,
      })
      .catch((error: Error) => {
        throw new ChatFailure(error.message.includes('is not allowed') ? 'private_address' : 'unreachable');
      });
    const { status } = response;
    if (status === 429) throw new ChatFailure('busy', waitAskedFor(response));
    if (status >= 300)
      throw new ChatFailure(
        reasonsByStatus[status] ??
          (status >= 500 ? 'unreachable' : status >= 400 ? 'refused' : 'wrong_service'),
      );
    const parsed = answer.safeParse(response.data);
    if (!parsed.success) throw new ChatFailure('wrong_service');
    return parsed.data;
  };

/** For `.catch()`: gives `undefined` for these reasons, and throws anything else on. */
export const tolerate =
  (...reasons: Reason[]) =>
  (error: unknown): undefined => {
    if (!(error instanceof ChatFailure && reasons.includes(error.reason))) throw error;
  };
