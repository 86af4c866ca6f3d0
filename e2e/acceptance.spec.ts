import { readFileSync } from 'node:fs';
import { test } from '@playwright/test';
import { startChatStandIn } from '../server/test/chat/chatStandIn';
import { countFrames } from '../server/test/support/loop';
import { makeVideo } from '../server/test/support/projects';
import { startServer } from '../server/test/support/server';
import { until } from '../server/test/support/until';
import { watchNotifications } from './accounts/device';
import { openEditor, pickFile } from './editor/editorPage';
import { button, commentField, drag, enter, redInk, thread, typeTime } from './review/reviewPage';
import { expect, phone, signIn } from './support/test';

// The specification's twelve checks, as one project's story on two phones.
test.describe.configure({ mode: 'serial' });

let server, chat, page, rin, editor, project, linkUrl;

test.beforeAll(async ({ browser }) => {
  chat = await startChatStandIn();
  server = await startServer({ CHAT_ALLOWED_HOSTS: chat.host });
  const permissions = ['clipboard-read', 'clipboard-write', 'notifications'];
  page = await (await browser.newContext({ ...phone, permissions })).newPage();
  rin = await (await browser.newContext(phone)).newPage();
});

test.afterAll(async () => {
  await Promise.all([page, rin].map((each) => each.context().close()));
  await Promise.all([server.stop(), chat.stop()]);
});

const row = (name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).last();
const versions = async () => (await editor.get(`/projects/${project.id}/versions`)).items;

async function openFromProject(name) {
  await page.goto(`${server.url}/app/projects/${project.id}`);
  await row(name).tap();
}

async function addText(ui, words) {
  await ui.open('Text');
  await ui.press('Add text');
  await page.getByRole('textbox', { name: 'Words' }).fill(words);
  await expect(ui.bar(`Text: ${words}`)).toBeAttached();
}

test('1. a new account sees "No projects yet" and a New Project button', async () => {
  editor = await signIn(page, server);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await expect(button(page, 'New Project').first()).toBeVisible();
});

test('2. a 20-second video opens in the Editor at version 1, and Home lists the project', async () => {
  await button(page, 'New Project').first().tap();
  await pickFile(page, await makeVideo({ seconds: 20, color: '0x406080' }), () =>
    button(page, 'Choose video').tap(),
  );
  await page.getByRole('textbox', { name: 'Title' }).fill('Autumn menu');
  await button(page, 'Create project').tap();
  await expect(page.getByRole('group', { name: 'Timeline' })).toBeVisible();
  await expect(page.getByText(/^v1 ·/).last()).toBeVisible();
  await page.goto(`${server.url}/app`);
  await expect(row('Autumn menu')).toContainText('v1');
  [project] = (await editor.get('/projects')).items;
});

test('3. adding text at x=0.5 and saving puts version 2 in Versions', async () => {
  const ui = await openEditor(page, editor, project);
  await addText(ui, 'Order ahead');
  expect((await ui.save()).timeline.texts).toMatchObject([{ content: 'Order ahead', x: 0.5 }]);
  await openFromProject('Versions');
  await expect(row('Version 2')).toBeVisible();
});

test('4. a share link plays for "Rin" without any sign-in', async () => {
  await openFromProject('Share');
  await button(page, 'Create link').tap();
  await button(page, 'Copy link').tap();
  await expect(page.getByText('Link copied')).toBeVisible();
  linkUrl = await page.evaluate(() => navigator.clipboard.readText());
  await enter(rin, linkUrl, 'Rin');
  await button(rin, 'Play').tap();
  await expect
    .poll(() => rin.evaluate(() => document.querySelector('video').currentTime))
    .toBeGreaterThan(0.2);
});

test('5. a stroke and a comment at 0:12 show in Feedback as "Rin · 00:12" with the drawing', async () => {
  await commentField(rin).fill('brighter here');
  await typeTime(rin, '0:12');
  await button(rin, 'Draw').tap();
  await drag(rin, [
    [0.2, 0.3],
    [0.4, 0.8],
    [0.7, 0.6],
  ]);
  await button(rin, 'Send').tap();
  await openFromProject('Feedback');
  await expect(thread(page, 'Rin · 00:12').getByRole('img', { name: 'With a drawing' })).toBeVisible();
  await thread(page, 'Rin · 00:12').getByText('brighter here').tap();
  await expect.poll(() => redInk(page)).toEqual([2, 3, 7, 8]);
});

test("6. a posted comment reaches the editor's device as a notification", async () => {
  const shown = await watchNotifications(page);
  await page.goto(`${server.url}/app`);
  await expect(row('Autumn menu')).toBeVisible();
  await commentField(rin).fill('make the title yellow');
  await typeTime(rin, '0:01');
  await button(rin, 'Send').tap();
  await expect
    .poll(async () => JSON.stringify(await shown()), { timeout: 60_000 })
    .toContain('make the title yellow');
});

test('7. Generate suggestions turns two open comments into cards that list their sources', async () => {
  await openFromProject('Suggestions');
  await button(page, 'Generate suggestions').tap();
  await expect(page.getByRole('group', { name: /brighte/i })).toContainText('brighter here');
  await expect(page.getByRole('group', { name: /Order ahead/ })).toContainText('make the title yellow');
});

test('8. Apply approved makes an ai_apply version and resolves the source comment', async () => {
  await page
    .getByRole('group', { name: /brighte/i })
    .getByRole('button', { name: /^Approve/ })
    .tap();
  await button(page, 'Apply approved (1)').tap();
  await expect(page.getByText('Saved as version 3')).toBeVisible();
  const [applied] = await versions();
  expect(applied).toMatchObject({ number: 3, source: 'ai_apply' });
  const { items } = await editor.get(`/versions/${applied.id}/comments?include=earlier`);
  expect(items.filter(({ resolved }) => resolved).map(({ text }) => text)).toEqual(['brighter here']);
});

test('9. a revoked link reads "This link is no longer active"', async () => {
  await openFromProject('Share');
  await page
    .getByRole('button', { name: /More|Actions/i })
    .last()
    .tap();
  await page
    .getByRole('dialog')
    .getByText(/^Revoke/)
    .tap();
  await page
    .getByRole('dialog', { name: /Revoke/ })
    .getByRole('button', { name: /^Revoke/ })
    .tap();
  await expect(rin.getByText('This link is no longer active')).toBeVisible();
  await rin.goto(linkUrl);
  await expect(rin.getByText('This link is no longer active')).toBeVisible();
});

test('10. a save made offline is kept as a draft, and becomes a version after reconnecting', async () => {
  const ui = await openEditor(page, editor, project);
  await expect(page.getByText('v3 · Saved')).toBeVisible();
  await page.context().setOffline(true);
  await addText(ui, 'Open daily');
  await ui.press('Save');
  await expect(page.getByText('v3 · Saves when back online')).toBeVisible();
  expect(await versions()).toHaveLength(3);
  await page.context().setOffline(false);
  await expect(page.getByText('v4 · Saved')).toBeVisible();
  expect((await versions())[0].timeline.texts.map(({ content }) => content)).toEqual([
    'Order ahead',
    'Open daily',
  ]);
});

test('11. a connected chat channel gets the title and version of a completed revision', async () => {
  await openFromProject('Integrations');
  await button(page, 'Connect Mattermost').tap();
  await page.getByRole('textbox', { name: 'Server address' }).fill(chat.url);
  await page.getByRole('textbox', { name: 'Client ID' }).fill('video-review');
  await button(page, 'Next').tap();
  await button(page, 'Open Mattermost').tap();
  await page.getByRole('dialog', { name: 'Pick a channel' }).getByText('Video').tap();
  await expect(button(page, 'Send a test')).toBeVisible();

  const ui = await openEditor(page, editor, project);
  await addText(ui, 'See you soon');
  await ui.save();
  expect(await until(() => chat.posts[0])).toMatchObject({
    channel: 'video',
    text: expect.stringMatching(/Autumn menu.*Version 5/),
  });
});

test('12. a 1080p export offers an MP4 file for saving', async () => {
  await openFromProject('Export');
  await button(page, 'Export in 1080p').tap();
  await button(page, 'Download').waitFor({ timeout: 300_000 });
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download').tap()]);
  expect(download.suggestedFilename()).toMatch(/^Autumn menu.*5.*\.mp4$/);
  expect(await countFrames(readFileSync(await download.path()))).toBe(20 * 24);
});
