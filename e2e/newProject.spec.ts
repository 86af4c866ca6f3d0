import { basename } from 'node:path';
import { makeVideo } from '../server/test/support/projects';
import { button } from './review/reviewPage';
import { expect, test } from './support/test';

test("a file's name does not land in a title that is about to be typed", async ({ page, editor }) => {
  const video = await makeVideo();
  await button(page, 'New Project').first().click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose video').click(),
  ]);
  await page.getByRole('textbox', { name: 'Title' }).focus();
  await chooser.setFiles(video);
  await expect(page.getByText(basename(video))).toBeVisible();
  await page.keyboard.type('Autumn menu');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('group', { name: 'Timeline' })).toBeVisible();
  expect((await editor.get('/projects')).items).toMatchObject([{ title: 'Autumn menu' }]);
});
