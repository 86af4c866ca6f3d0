import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const serverTests = {
  testTimeout: 180_000,
  hookTimeout: 180_000,
  // A test that passes only at its second try is listed with "retry x1".
  retry: process.env.CI ? 1 : 0,
  globalSetup: 'server/test/support/buildFirst.ts',
};

export default defineConfig({
  resolve: { alias: { '@core': fileURLToPath(new URL('core/src', import.meta.url)) } },
  test: {
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: 'core',
          include: ['core/**/*.test.ts'],
          testTimeout: 60_000,
          setupFiles: 'core/test/seed.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          exclude: ['server/test/{models,package}/**'],
          ...serverTests,
        },
      },
      ...['models', 'package'].map((name) => ({
        extends: true,
        test: {
          name,
          include: [`server/test/${name}/**/*.test.ts`],
          ...serverTests,
          testTimeout: 1_200_000,
          hookTimeout: 1_200_000,
        },
      })),
    ],
  },
});
