import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import pg from 'pg';
import { WebSocket } from 'ws';
import { packagePath } from '../../src/core/paths';
import { embeddedDatabaseUrl } from '../../src/data/embedded/embeddedCluster';
import { Client } from './client';
import { until } from './until';

export const temporaryFolder = (name = 'data') => mkdtempSync(join(tmpdir(), `vre-test-${name}-`));

/** Without digits, so that a name in a mail's subject is never taken for a code. */
export const newAddress = () =>
  `editor-${randomUUID()
    .slice(0, 8)
    .replace(/\d/g, (digit) => 'ghijklmnop'[digit])}@example.com`;

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

// Only what the server needs from this shell, so that a developer's DATABASE_URL or SMTP_URL is never used.
const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|TMPDIR|XDG_.*|HF_.*|NODE_.*|SSL_.*|MODEL_DIR)$/.test(name),
  ),
);

/** The built server as a process of its own, with its own database. Models are off unless `env` says otherwise. */
export class TestServer {
  output = '';
  /** Keeps the failures that a test causes on purpose out of its output. */
  expectsFaults = false;
  startLimitMs;
  process;
  url;
  anonymous;

  constructor(
    public env = {},
    private args = [],
  ) {
    this.env = {
      LANGUAGE_MODEL: 'off',
      SPEECH_MODEL: 'off',
      PORT: '0',
      ...env,
      DATA_DIR: env.DATA_DIR ?? temporaryFolder(),
    };
  }

  get dataDir() {
    return this.env.DATA_DIR;
  }

  get databaseUrl() {
    return this.env.DATABASE_URL ?? embeddedDatabaseUrl(this.dataDir);
  }

  get isRunning() {
    return this.process?.exitCode === null && this.process.signalCode === null;
  }

  launch(env) {
    const main = packagePath('dist/server/main.js');
    return spawn(process.execPath, ['--enable-source-maps', main, ...this.args], { env });
  }

  /** After a `halt`, it starts again on the same port and data. */
  async start() {
    const from = this.output.length;
    this.process = this.launch({ ...inherited, ...this.env });
    for (const stream of [this.process.stdout, this.process.stderr])
      stream.on('data', (chunk) => {
        this.output += chunk;
        if (
          process.env.SERVER_OUTPUT ||
          (/^Unhandled|"msg":"a request failed"/.test(String(chunk)) && !this.expectsFaults)
        )
          process.stderr.write(chunk);
      });
    this.process.once('exit', (code) => {
      if (code && this.url) process.stderr.write(`The server crashed:\n${this.output.slice(-3000)}`);
    });
    const [, address] = await until(
      () => {
        if (!this.isRunning) throw new Error(`The server ended:\n${this.output.slice(from)}`);
        return /is ready(?: at (\S+)\/app)?/.exec(this.output.slice(from));
      },
      'the server',
      { limitMs: this.startLimitMs },
    );
    if (address && this.env.PORT === '0') this.env.PORT = new URL(address).port;
    this.url = `http://localhost:${this.env.PORT}`;
    this.anonymous = new Client(this.url);
    return this;
  }

  /** Ends the process and keeps its data. */
  async halt(signal = 'SIGTERM') {
    if (!this.isRunning) return;
    this.process.kill(signal);
    await once(this.process, 'exit');
  }

  async stop() {
    await this.halt();
    rmSync(this.dataDir, { recursive: true, force: true, maxRetries: 5 });
  }

  async sql(text, values = []) {
    const client = new pg.Client(this.databaseUrl);
    await client.connect();
    return client
      .query(text, values)
      .then(({ rows }) => rows)
      .finally(() => client.end());
  }

  /** Parsed mail from the outbox, oldest first. */
  async mailsTo(address) {
    const outbox = join(this.dataDir, 'outbox');
    const files = (existsSync(outbox) ? readdirSync(outbox).sort() : []).map((name) =>
      readFileSync(join(outbox, name)),
    );
    const mails = await Promise.all(
      files.filter((file) => file.includes(address)).map((file) => simpleParser(file)),
    );
    return mails.filter((mail) => mail.to.value[0].address === address);
  }

  async newestCode(address) {
    return /\d{6}/.exec(
      (await this.mailsTo(address)).findLast(({ subject }) => /\d{6}/.test(subject)).subject,
    )[0];
  }

  /** Signs in by mailed code, as a new user unless an address is given. */
  async signIn(email = newAddress()) {
    await this.anonymous.post('/auth/code', { email });
    const { token, user } = await this.anonymous.post('/auth/verify', {
      email,
      code: await this.newestCode(email),
    });
    return new Client(this.url, token, user);
  }

  /** Waits until no job is running or due. */
  idle(limitMs?) {
    return until(async () => (await this.anonymous.get('/health')).pendingJobs === 0, 'an idle queue', {
      limitMs,
    });
  }

  /** `hello` is `{token}` or `{linkToken, reviewerToken}`. */
  async socket(hello, onMessage?) {
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/socket`);
    const listener = {
      messages: [],
      closeCode: undefined,
      next: (type) =>
        until(() => listener.messages.find((message) => message.type === type), `a ${type} message`),
      send: (text) => socket.send(text),
      close: () => socket.close(),
    };
    socket.on('message', (data) => {
      listener.messages.push(JSON.parse(String(data)));
      onMessage?.(listener.messages.at(-1));
    });
    socket.on('close', (code) => (listener.closeCode = code));
    await once(socket, 'open');
    socket.send(JSON.stringify(hello));
    await until(() => listener.messages.length > 0 || listener.closeCode, 'the socket');
    return listener;
  }
}

export const startServer = (env = {}, args = []) => new TestServer(env, args).start();
