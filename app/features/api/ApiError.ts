import { i18n } from '@i18n/i18n';

interface ErrorBody {
  error?: { code?: string; message?: string; field?: string };
}

// What a proxy answers while the server behind it is down.
const gatewayStatuses = [502, 503, 504];

/** `message` is for people, in their language. `status` is 0 when nothing answered. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field?: string;
  /** Seconds. */
  readonly retryAfter?: number;
  readonly offline: boolean;

  constructor(status: number, body?: unknown, retryAfter?: string | null) {
    const error = (body as ErrorBody | undefined)?.error;
    const offline = status === 0 || (gatewayStatuses.includes(status) && !error?.code);
    super(error?.message ?? i18n.t(offline ? 'unreachable' : 'unexpected'));
    this.status = status;
    this.code = error?.code ?? (offline ? 'offline' : 'unexpected');
    this.field = error?.field;
    this.retryAfter = Number(retryAfter) || undefined;
    this.offline = offline;
  }
}

export const errorMessage = (error: unknown): string =>
  error instanceof ApiError ? error.message : i18n.t('unexpected');
