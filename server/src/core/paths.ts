import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const packageRoot = dirname(createRequire(import.meta.url).resolve('video-review-editing/package.json'));

/** A file that ships with the package, the same from the source and from the build. */
export const packagePath = (...parts: string[]): string => join(packageRoot, ...parts);
