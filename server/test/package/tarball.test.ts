import { spawn } from 'node:child_process';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { chromiumLaunch } from '../../../e2e/support/chromium.js';
import { packagePath } from '../../src/core/paths';
import { tinyModel } from '../../src/suggestions/model/modelNames';
import { countFrames, goRound } from '../support/loop';
import { createProject } from '../support/projects';
import { temporaryFolder, TestServer } from '../support/server';
import { loudness, soundOf, spoken } from '../support/sound';
import { until } from '../support/until';

const folder = temporaryFolder('package');

/** What npm needs to reach the registry, which a test's server does not get otherwise. */
const registrySettings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^npm_config_|_proxy$/i.test(name)),
);

class InstalledServer extends TestServer {
  startLimitMs = 1_000_000;

  launch(env) {
    return spawn('npx', ['--no', 'video-review-editing'], {
      cwd: folder,
      env: { ...registrySettings, ...env },
    });
  }
}

let server, editor;

beforeAll(async () => {
  await execa('npm', ['pack', '--pack-destination', folder], { cwd: packagePath() });
  const [tarball] = readdirSync(folder);
  // Or npm would look for a project in the folders above.
  writeFileSync(join(folder, 'package.json'), '{}');
  await execa('npm', ['install', `./${tarball}`], { cwd: folder });
  server = new InstalledServer({ SPEECH_MODEL: '', LANGUAGE_MODEL: tinyModel });
  await server.start();
  editor = await server.signIn();
});

afterAll(async () => {
  await server?.stop();
  rmSync(folder, { recursive: true, force: true });
});

async function expectReady(model) {
  const status = async () => (await server.anonymous.get('/health')).models[model];
  await until(async () => (await status()) !== 'loading', 'the model', { limitMs: 1_000_000, everyMs: 500 });
  expect(await status(), server.output).toBe('ready');
}

test('both language models start', async () => {
  await expectReady('language');
  expect(server.output).not.toContain('could not be opened');
});

test('a natural voice speaks', async () => {
  await expectReady('speech');
  const { project } = await createProject(editor);
  const { voice, url } = await spoken(editor, project.id, 'Order ahead.');
  expect(voice).toBe('kokoro:af_heart');
  expect(loudness(await soundOf(url))).toBeGreaterThan(0.02);
});

test('a video goes from upload to export, and the app and the Review page open', async () => {
  const { exported, link } = await goRound(editor, { seconds: 2, fps: 24 });
  expect(await countFrames(exported.bytes)).toBe(48);

  const browser = await chromium.launch(chromiumLaunch);
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ locale: 'en-US' });
  page.setDefaultTimeout(180_000);
  const refused = [];
  page.on('response', (response) => {
    if (response.status() >= 400 && /\/(_expo|assets)\//.test(response.url())) refused.push(response.url());
  });
  await page.goto(server.url);
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await page.goto(link.url);
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();
  expect(refused).toEqual([]);
});

test('a signal to npx stops the server and its database', async () => {
  const running = join(server.dataDir, 'postgres/postmaster.pid');
  expect(existsSync(running)).toBe(true);
  await server.halt();
  await until(() => !existsSync(running), 'the database to stop');
});
