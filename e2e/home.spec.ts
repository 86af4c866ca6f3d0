import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { createProject, makeMedia, makeVideo, saveVersion, aText } from '../server/test/support/projects';
import { expect, phone, test } from './support/test';

test.use(phone);

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const row = (page, title) => button(page, new RegExp(`^${title}`));

async function chooseVideo(page, path) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose video').click(),
  ]);
  await chooser.setFiles(path);
}

/** A short video, padded with an MP4 `free` box to fill three chunks. */
async function threeChunkVideo(server, editor) {
  const { chunkBytes } = await editor.post('/media', { kind: 'video', fileName: 'a.mp4', sizeBytes: 1 });
  const padding = Buffer.alloc(chunkBytes * 2, 'padding that differs along its length. ');
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  const path = join(server.dataDir, 'Spring sale.mp4');
  writeFileSync(path, Buffer.concat([readFileSync(await makeVideo()), padding]));
  return path;
}

/** Lets the first chunk through and cuts the second, until `mend()`. Lists the chunks that got through. */
async function cutAfterFirstChunk(page) {
  const line = { cut: true, delivered: [], mend: () => (line.cut = false) };
  await page.context().route('**/chunk?n=*', (route) => {
    const n = Number(new URL(route.request().url()).searchParams.get('n'));
    if (line.cut && n > 0) return route.abort('connectionreset');
    line.delivered.push(n);
    return route.continue();
  });
  return line;
}

async function expectStoredWhole(editor, path) {
  const [project] = (await editor.get('/projects')).items;
  const [{ originalUrl }] = (await editor.get(`/projects/${project.id}/media`)).items;
  const stored = Buffer.from(await (await fetch(originalUrl)).arrayBuffer());
  expect(stored.equals(readFileSync(path))).toBe(true);
}

test('a wrong code is refused, and the address that was asked for opens after signing in', async ({
  page,
  server,
}) => {
  const editor = await server.signIn('rin@example.com');
  const { project } = await createProject(editor);
  await page.goto(`${server.url}/app/projects/${project.id}/versions`);
  await page.getByRole('textbox', { name: 'Email' }).fill(' Ｒin@Example.com ');
  await button(page, 'Send code').click();
  const field = page.getByRole('textbox', { name: 'Six-digit code' });
  await field.waitFor();
  const code = await server.newestCode('rin@example.com');
  await field.fill(code === '111111' ? '222222' : '111111');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Sign in').click();
  await expect(row(page, 'Version 1')).toBeVisible();
});

test('an upload goes on after the network drops, and Back leads from the Editor to Project and Home', async ({
  page,
  server,
  editor,
}) => {
  const path = await threeChunkVideo(server, editor);
  const line = await cutAfterFirstChunk(page);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await button(page, 'New Project').click();
  await chooseVideo(page, path);
  await expect(page.getByText(/^Paused at 4\d%/)).toBeVisible();
  await button(page, 'Create project').click();
  line.mend();

  await expect(page).toHaveURL(/\/app\/projects\/[\w-]+\/edit$/);
  expect(line.delivered).toEqual([0, 1, 2]);
  await expectStoredWhole(editor, path);
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/projects\/[\w-]+$/);
  await page.goBack();
  await expect(row(page, 'Spring sale')).toContainText('v1');
});

test('an upload goes on after a reload, under the title that was typed', async ({ page, server, editor }) => {
  const path = await threeChunkVideo(server, editor);
  const line = await cutAfterFirstChunk(page);
  await button(page, 'New Project').click();
  await chooseVideo(page, path);
  await page.getByRole('textbox', { name: 'Title' }).fill('春のセール');
  await expect(page.getByText(/^Paused/)).toBeVisible();

  await page.reload();
  line.mend();
  await expect(page.getByText(/“Spring sale.mp4” was interrupted/)).toBeVisible();
  await chooseVideo(page, path);
  await button(page, 'Create project').click();
  await expect(page).toHaveURL(/\/edit$/);
  expect(line.delivered).toEqual([0, 1, 2]);
  await expectStoredWhole(editor, path);
  expect((await editor.get('/projects')).items.map(({ title }) => title)).toEqual(['春のセール']);
});

test('files past a limit are refused before any of them is sent', async ({
  page,
  server,
  editor: _signedIn,
}) => {
  const uploads = [];
  page.on('request', (request) => request.url().endsWith('/media') && uploads.push(request));
  const huge = join(server.dataDir, 'huge.mp4');
  writeFileSync(huge, '');
  truncateSync(huge, 2.5 * 1024 ** 3);

  await button(page, 'New Project').click();
  await chooseVideo(page, huge);
  await expect(page.getByRole('alert')).toContainText('“huge.mp4” is 2.5 GB, and the limit is 2 GB');
  await chooseVideo(page, await makeMedia('webm', ['-f', 'lavfi', '-i', 'color=s=32x32:r=0.1:d=1860']));
  await expect(page.getByRole('alert')).toContainText('runs 31:00, and the limit is 30 minutes');
  expect(uploads).toEqual([]);
});

test('with the server gone, a reload shows the saved list, read-only, until it returns', async ({
  page,
  server,
  editor,
}) => {
  await createProject(editor, { title: 'Autumn menu' });
  await createProject(editor, { title: 'Winter menu' });
  await expect(row(page, 'Winter menu')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(
        async () => !!(await caches.match('/app')) && !!localStorage.cache?.includes('Winter menu'),
      ),
    )
    .toBe(true);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await server.halt();
  await expect(page.getByText('This saved list is read-only')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This saved list is read-only')).toBeVisible();
  await expect(button(page, 'New Project')).toBeDisabled();
  await page.getByRole('searchbox').fill('autumn');
  await expect(row(page, 'Winter menu')).toBeHidden();
  await expect(row(page, 'Autumn menu')).toBeVisible();

  await server.start();
  await expect(button(page, 'New Project')).toBeEnabled();
});

test('a project is found, renamed and deleted from Home', async ({ page, editor }) => {
  await createProject(editor, { title: 'Autumn menu' });
  await createProject(editor, { title: '100% <b>new</b>' });
  await expect(row(page, '100% <b>new</b>')).toBeVisible();
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);

  await page.getByRole('searchbox').fill('%');
  await expect(row(page, 'Autumn menu')).toBeHidden();
  await page.getByRole('radio', { name: 'Approved' }).click();
  await button(page, 'Show all projects').click();

  await button(page, 'Actions for Autumn menu').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Lunch menu');
  await button(page, 'Save').click();
  await button(page, 'Actions for Lunch menu').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete “Lunch menu”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(row(page, 'Lunch menu')).toBeHidden();
  expect((await editor.get('/projects')).items).toHaveLength(1);
});

test('an old version is restored as the next one, and Back from a direct address goes to the project', async ({
  page,
  server,
  editor,
}) => {
  const { project, version } = await createProject(editor);
  await saveVersion(editor, version, { texts: [aText()] }, 'Added the title');
  await page.goto(`${server.url}/app/projects/${project.id}/versions`);
  await expect(row(page, 'Version 2')).toContainText('Added the title');

  await button(page, 'Actions for version 1').click();
  await button(page, 'Restore').click();
  await page
    .getByRole('dialog', { name: 'Restore version 1?' })
    .getByRole('button', { name: 'Restore' })
    .click();
  await expect(row(page, 'Version 3')).toContainText('Restored from version 1');

  await button(page, 'Back').click();
  await expect(page).toHaveURL(`${server.url}/app/projects/${project.id}`);
});

test('a list of 1,000 projects scrolls to its end with few rows drawn, and a pull refreshes it', async ({
  page,
  editor,
}) => {
  await createProject(editor);
  const [project] = (await editor.get('/projects')).items;
  // The server's paging has its own tests; 1,000 real uploads would take minutes.
  await page.context().route('**/projects?*', (route) => {
    const query = new URL(route.request().url()).searchParams;
    const [from, limit] = [Number(query.get('cursor')), Number(query.get('limit'))];
    const items = Array.from({ length: limit }, (_, n) => ({
      ...project,
      id: `p${from + n}`,
      title: `Clip ${from + n}`,
    }));
    return route.fulfill({ json: { items, nextCursor: from + limit < 1000 ? String(from + limit) : null } });
  });
  await page.reload();
  await row(page, 'Clip 0').waitFor();

  const touch = await page.context().newCDPSession(page);
  const refreshed = page.waitForRequest('**/projects?*');
  for (const [type, y] of [
    ['touchStart', 250],
    ['touchMove', 300],
    ['touchMove', 450],
  ]) {
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 200, y }] });
  }
  await page.getByRole('progressbar').first().waitFor();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await refreshed;

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    expect(await page.getByText('Clip 999').count()).toBe(1);
  }).toPass({ intervals: [100] });
  expect(await page.getByText(/^Clip \d+$/).count()).toBeLessThan(150);
});
