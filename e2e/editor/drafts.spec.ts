import { aText, createProject, saveVersion } from '../../server/test/support/projects';
import { desktop, expect, phone, signIn, test } from '../support/test';
import { openEditor } from './editorPage';

test.use(desktop);

async function addTitle(page, ui, words) {
  await ui.open('Text');
  await ui.press('Add text');
  await expect(page.getByRole('textbox', { name: 'Words' })).toBeFocused();
  await page.keyboard.type(words);
  await expect(ui.bar(`Text: ${words}`)).toBeAttached();
}

const titlesOf = ({ timeline }) => timeline.texts.map(({ content }) => content).sort();
const versionsOf = async (editor, project) => (await editor.get(`/projects/${project.id}/versions`)).items;

test('unsaved work survives a reload, and follows the account from PC to phone and back', async ({
  page,
  editor,
  server,
  openPage,
}) => {
  const { project } = await createProject(editor, { seconds: 6 });
  const pc = await openEditor(page, editor, project);
  // With the account out of reach, only the device can have kept the edit.
  await page.route('**/draft', (route) => route.abort());
  await addTitle(page, pc, 'From the PC');
  await page.reload();
  await expect(pc.bar('Text: From the PC')).toBeAttached();
  await page.unroute('**/draft');
  await pc.seek(2000);
  await expect
    .poll(() => editor.get(`/projects/${project.id}/draft`))
    .toMatchObject({ playheadMs: 2000, edit: { timeline: { texts: [{ content: 'From the PC' }] } } });

  const phonePage = await openPage(phone);
  await signIn(phonePage, server, editor.user.email);
  const onPhone = await openEditor(phonePage, editor, project);
  await expect(onPhone.bar('Text: From the PC')).toBeAttached();
  await expect.poll(onPhone.playheadMs).toBe(2000);
  await addTitle(phonePage, onPhone, 'From the phone');
  await expect
    .poll(async () => titlesOf((await editor.get(`/projects/${project.id}/draft`)).edit))
    .toEqual(['From the PC', 'From the phone']);

  await addTitle(page, pc, 'Meanwhile');
  await expect(pc.bar('Text: From the phone')).toBeAttached();
  expect(titlesOf(await pc.save())).toEqual(['From the PC', 'From the phone', 'Meanwhile']);
});

test('a save made offline becomes one merged version, though the Editor is closed and an answer is lost', async ({
  page,
  context,
  editor,
}) => {
  const { project, version } = await createProject(editor);
  const ui = await openEditor(page, editor, project);
  await context.setOffline(true);
  await addTitle(page, ui, 'Offline');
  await ui.press('Save');
  await expect(page.getByText('v1 · Saves when back online')).toBeVisible();
  await ui.press('Back');
  await expect(ui.timeline).toBeHidden();
  await saveVersion(editor, version, { texts: [aText()] });

  const isSave = (url) => url.pathname.endsWith('/versions');
  let answersLost = 0;
  await context.route(isSave, async (route) => {
    if (route.request().method() !== 'POST' || answersLost > 0) return route.continue();
    answersLost++;
    await route.fetch();
    await route.abort();
  });
  await context.setOffline(false);
  await expect(page.getByRole('dialog', { name: 'Saved as version 3' })).toContainText('version 2');
  expect(answersLost).toBe(1);
  expect((await versionsOf(editor, project)).map(titlesOf)).toEqual([
    ['Offline', 'Order ahead'],
    ['Order ahead'],
    [],
  ]);
});

test('a project opened before is edited while the server is down', async ({ page, editor, server }) => {
  const { project } = await createProject(editor);
  const ui = await openEditor(page, editor, project);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await server.halt();
  await page.reload();
  await addTitle(page, ui, 'First');
  await ui.press('Save');
  await addTitle(page, ui, 'Second');
  await ui.press('Save');
  await page.reload();
  await expect(page.getByText('v1 · Saves when back online')).toBeVisible();

  await server.start();
  await expect(page.getByText('v3 · Saved')).toBeVisible();
  expect((await versionsOf(editor, project)).map(titlesOf)).toEqual([['First', 'Second'], ['First'], []]);
});

test('a newer version shows at once, or waits for Save if there are edits, and leaving asks first', async ({
  page,
  editor,
}) => {
  const { project, version } = await createProject(editor);
  const ui = await openEditor(page, editor, project);
  const second = await saveVersion(editor, version, { texts: [aText()] });
  await ui.tapBar('Text: Order ahead');
  await page.getByRole('textbox', { name: 'Words' }).fill('Order today');

  await saveVersion(editor, second, { texts: [aText({ content: 'Order online', color: '#FFD60A' })] });
  await expect(page.getByText(/saved version 3\. Save to merge/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Words' })).toHaveValue('Order today');
  const merged = await ui.save();
  expect(merged.timeline.texts).toMatchObject([{ content: 'Order today', color: '#FFD60A' }]);
  await expect(page.getByRole('dialog')).toContainText('Order online');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(ui.button('Undo')).toBeDisabled();

  await addTitle(page, ui, 'Second thoughts');
  await ui.press('Back');
  await ui.press('Cancel');
  await expect(ui.bar('Text: Second thoughts')).toBeAttached();
  await ui.press('Back');
  await ui.press('Discard changes');
  await expect(ui.timeline).toBeHidden();
  await openEditor(page, editor, project);
  await expect(page.getByText('v4 · Saved')).toBeVisible();
});

test('when two devices reword one title, the later one wins and says what it replaced', async ({
  page,
  editor,
  server,
  openPage,
}) => {
  const { project, version } = await createProject(editor);
  await saveVersion(editor, version, { texts: [aText({ content: 'Menu' })] });
  const pc = await openEditor(page, editor, project);
  const phonePage = await openPage(phone);
  await signIn(phonePage, server, editor.user.email);
  const onPhone = await openEditor(phonePage, editor, project);
  await phonePage.context().setOffline(true);

  for (const [device, ui, words] of [
    [phonePage, onPhone, 'Winter menu'],
    [page, pc, 'Autumn menu'],
  ]) {
    await ui.tapBar('Text: Menu');
    await ui.open('Text');
    await device.getByRole('textbox', { name: 'Words' }).fill(words);
  }
  await expect
    .poll(() => editor.get(`/projects/${project.id}/draft`))
    .toMatchObject({ edit: { timeline: { texts: [{ content: 'Autumn menu' }] } } });

  await phonePage.context().setOffline(false);
  await expect(phonePage.getByText('Your drafts were merged')).toBeVisible();
  await expect(phonePage.getByText('Changed “Menu” to “Autumn menu”')).toBeVisible();
  await phonePage.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  expect(titlesOf(await onPhone.save())).toEqual(['Winter menu']);
});
