import { HttpError } from './errors';

type Fault = NodeJS.ErrnoException & { wasKilled?: boolean };

const causesOf = (error: unknown): Fault[] =>
  error instanceof Error ? [error, ...causesOf(error.cause)] : [];

const hasCode = (error: unknown, codes: string[]) =>
  causesOf(error).some(({ code = '' }) => codes.includes(code));

// The numbers in this file are PostgreSQL's error codes.
export const isLostRace = (error: unknown): boolean => hasCode(error, ['23503', '40P01']);

export const isDiskFull = (error: unknown): boolean => hasCode(error, ['ENOSPC', 'EDQUOT', '53100']);

const networkCodes = ['ECONNREFUSED', 'ECONNRESET', 'ETIMEDOUT', 'ENOTFOUND', 'EAI_AGAIN', 'EPIPE'];
// The database's driver gives these no code.
const brokenConnection = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** The database or the storage. */
export const isUnreachable = (error: unknown): boolean =>
  hasCode(error, [...networkCodes, '57P01', '57P02', '57P03']) ||
  causesOf(error).some(({ syscall, message }) => syscall === 'connect' || brokenConnection.test(message));

/** As when the server stops. */
export const isAborted = (error: unknown): boolean =>
  causesOf(error).some(({ name }) => name === 'AbortError');

/** The work itself was sound, and may well succeed later. */
export const isInterruption = (error: unknown): boolean =>
  isAborted(error) ||
  isUnreachable(error) ||
  isDiskFull(error) ||
  (error instanceof HttpError && error.status === 503) ||
  causesOf(error).some(({ wasKilled }) => wasKilled);
