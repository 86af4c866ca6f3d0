import { HttpError } from '../../core/errors';
import { isDiskFull } from '../../core/faults';
import { FfmpegFailure } from '../../media/ffmpeg';

export type FailureCause = 'encoder' | 'disk_full' | 'storage';

export function causeOf(error: unknown): FailureCause {
  if (isDiskFull(error)) return 'disk_full';
  return error instanceof FfmpegFailure ? 'encoder' : 'storage';
}

export function refusalFor(cause: FailureCause): HttpError {
  if (cause === 'encoder') return new HttpError(500, 'render:render_failed');
  if (cause === 'disk_full') return new HttpError(507, 'common:disk_full');
  return new HttpError(503, 'render:render_interrupted', {}, { retryAfterSeconds: 5 });
}

/** The project is gone or its speech has failed: no fault of the renderer's, and no reason to try again. */
export const isRefusal = (error: unknown): boolean => error instanceof HttpError && error.status < 500;
