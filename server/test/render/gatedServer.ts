import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { temporaryFolder } from '../support/server';
import { useServer } from '../support/useServer';

/**
 * A server whose ffmpeg is the real one behind a script that notes each run, and that holds or fails the runs whose
 * arguments match a pattern. It lets tests fix the order of events without measuring time.
 */
export function useGatedServer(env = {}) {
  const folder = temporaryFolder('gate');
  const real = execFileSync('which', ['ffmpeg'], { encoding: 'utf8' }).trim();
  const script = `#!/bin/sh
matches() { printf '%s' "$*" | grep -Eq -f "${folder}/$rule" 2>/dev/null; }
printf '%s %s\\n' $$ "$*" >> "${folder}/runs"
rule=hold; while matches "$@"; do sleep 0.1; done
rule=fail; if matches "$@"; then exit 1; fi
exec "${real}" "$@"
`;
  writeFileSync(join(folder, 'ffmpeg'), script, { mode: 0o755 });
  const release = () => ['hold', 'fail'].forEach((rule) => rmSync(join(folder, rule), { force: true }));
  afterEach(release);
  afterAll(() => rmSync(folder, { recursive: true, force: true }));

  const server = useServer({ ...env, LOG_LEVEL: 'debug', PATH: [folder, process.env.PATH].join(delimiter) });
  const gate = {
    hold: (pattern) => writeFileSync(join(folder, 'hold'), pattern),
    fail: (pattern) => writeFileSync(join(folder, 'fail'), pattern),
    release,
    /** The process ids of the runs so far that match. */
    runs: (pattern) =>
      readFileSync(join(folder, 'runs'), 'utf8')
        .split('\n')
        .filter((line) => new RegExp(pattern).test(line))
        .map((line) => parseInt(line)),
  };
  /** The keys of the segments encoded since the server started, in order. */
  const encoded = (rendition) =>
    [...server.output.matchAll(/"key":"(\w+)","rendition":"(\w+)","msg":"encoded a segment"/g)]
      .filter((match) => match[2] === rendition)
      .map((match) => match[1]);
  return { server, gate, encoded };
}

/** Patterns for the arguments of each kind of run, on a square canvas. */
export const runOf = {
  '540p': 'pad=540:540.*libx264',
  '720p': 'pad=720:720.*libx264',
  '1080p': 'pad=1080:1080.*libx264',
};
