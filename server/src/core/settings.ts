import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';

const userFolders = envPaths('video-review-editing', { suffix: '' });
const folder = z.string().transform((path) => resolve(path));
const commaList = z.string().transform((list) =>
  list
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);

const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  {
    error: 'must list addresses or ranges, or be loopback or uniquelocal',
  },
);
const encodingHint = 'with any # / ? or @ in the password percent-encoded';

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z
      .union([z.hostname(), z.ipv6()], { error: 'must be an IP address or a host name' })
      .default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, abort: true, error: 'must start with http:// or https://' })
      .refine((url) => new URL(url).pathname === '/', 'must have no path')
      .transform((url) => new URL(url).origin)
      .optional(),
    TRUST_PROXY: commaList.pipe(z.array(proxy)).default([]),
    ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DATA_DIR: folder.default(userFolders.data),
    DATABASE_URL: z
      .string()
      .regex(
        /^postgres(?:ql)?:\/\/(?:[^#/?]*@)?[^#@?]*(?:\?.*)?$/,
        `must be a postgres:// address, ${encodingHint}`,
      )
      .optional(),
    SECRET_KEY: z.string().min(32).optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: `must be an smtp:// or smtps:// address, ${encodingHint}` })
      .optional(),
    MAIL_FROM: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    RENDER_CACHE_GB: z.coerce.number().positive().default(20),
    MODEL_DIR: folder.default(join(userFolders.cache, 'models')),
    LANGUAGE_MODEL: z.string().optional(),
    SENTENCE_MODEL: z.string().optional(),
    LANGUAGE_SERVER_URL: z.url().optional(),
    LANGUAGE_SERVER_KEY: z.string().optional(),
    LANGUAGE_TIMEOUT_SECONDS: z.coerce.number().positive().max(3600).default(120),
    SPEECH_MODEL: z.string().optional(),
    ALLOWED_SIGN_UPS: commaList.default([]),
    CHAT_ALLOWED_HOSTS: commaList
      .transform((hosts) => hosts.map((host) => host.replace(/^https?:\/\/|\/.*/g, '')))
      .default([]),
  })
  .check(({ value, issues }) => {
    if (!(value.S3_BUCKET ?? value.S3_ENDPOINT ?? value.S3_ACCESS_KEY_ID)) return;
    for (const name of ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY', 'SECRET_KEY'] as const)
      if (!value[name])
        issues.push({
          code: 'custom',
          input: value,
          path: [name],
          message: 'is needed with the other S3 settings',
        });
  });

export type Settings = z.infer<typeof environmentSchema> & {
  /** Set by the `stand-in` command alone, never by the environment. */
  standIn: boolean;
};

/** A fault in the set-up that the operator can mend; it is printed without a stack. */
export class SetupError extends Error {}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return { ...parsed.data, standIn: false };
  throw new SetupError(
    parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
  );
}

/** Anyone can sign in to the stand-in, so it must reach no real store, mail server or network. */
export function standInSettings(environment: NodeJS.ProcessEnv, throwawayDir: string): Settings {
  const harmless = Object.entries(environment).filter(
    ([name]) => !/^(?:S3_.*|DATABASE_URL|SMTP_URL|SECRET_KEY|HOST)$/.test(name),
  );
  const settings = readSettings(Object.fromEntries(harmless));
  return {
    ...settings,
    standIn: true,
    ROLE: 'all',
    HOST: '127.0.0.1',
    PUBLIC_URL: undefined,
    DATA_DIR: throwawayDir,
  };
}
