import { afterAll, beforeAll } from 'vitest';
import { TestServer } from './server';

/** One server for all the tests of a file. */
export function useServer(env = {}) {
  const server = new TestServer(env);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}
