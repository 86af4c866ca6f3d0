#!/usr/bin/env node
import { programs } from './installPrograms.js';
import { prepareMachine } from './prepareMachine.js';

// npx passes a signal only to the shell between it and this process, which dies of it and tells nobody.
if (process.env.npm_lifecycle_event === 'npx') {
  const shell = process.ppid;
  setInterval(() => process.ppid !== shell && process.kill(process.pid, 'SIGTERM'), 500).unref();
}

const [command] = process.argv.slice(2);
const needsPostgres = command !== undefined || !process.env.DATABASE_URL;
await prepareMachine([programs.ffmpeg, programs.espeak, ...(needsPostgres ? [programs.postgres] : [])]);

// In this process, so that Ctrl-C and a service manager's signals reach the server itself.
await import(new URL('../dist/server/main.js', import.meta.url).href);
