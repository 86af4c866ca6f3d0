import { promo, textOf } from '../server/test/suggestions/support';
import { expect, phone, test } from './support/test';

test.use(phone);

test('an editor adjusts, approves, previews and applies suggestions', async ({ page, server, editor }) => {
  const video = await promo(editor);
  const circle = [
    [0.3, 0.66],
    [0.7, 0.66],
    [0.7, 0.74],
    [0.3, 0.74],
    [0.3, 0.66],
  ];
  const annotation = { strokes: [{ color: '#FF3B30', width: 8, points: circle }] };
  const drawn = await video.comment(9500, 'this is too small', { annotation });
  await video.comment(1000, 'music is too loud');
  await video.comment(1000, 'Can we add our logo?');

  await page.goto(`${server.url}/app/projects/${video.project.id}/suggestions`);
  await expect(page.getByText(/no language model running/)).toBeVisible();
  await page.getByRole('button', { name: 'Generate suggestions' }).click();

  const card = page.getByRole('group', { name: 'Make “$3.00” larger' });
  await expect(card.getByText('this is too small')).toBeVisible();
  await expect(card.getByRole('img', { name: /drawing/i })).toBeVisible();
  await card.getByRole('button', { name: /^Adjust/ }).click();
  await card.getByRole('textbox', { name: /^Size/ }).fill('96');
  await page.keyboard.press('Enter');
  await expect(card.getByText('50 → 96 pt')).toBeVisible();
  await card.getByRole('button', { name: /^Approve/ }).click();
  await page.getByRole('button', { name: 'Reject: Turn down the music' }).click();
  await expect(page.getByText('Rejected (1)')).toBeVisible();
  await expect(page.getByText('Needs a person (1)')).toBeVisible();

  await page.getByRole('button', { name: 'Preview', exact: true }).click();
  const preview = page.getByRole('dialog').locator('video');
  await expect.poll(() => preview.evaluateAll(([player]) => player?.currentTime ?? 0)).toBeGreaterThan(0.2);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Apply approved (1)' }).click();
  await expect(page.getByText('Saved as version 3')).toBeVisible();
  const { items } = await editor.get(`/projects/${video.project.id}/versions`);
  expect(textOf(items[0], 'price').sizePt).toBe(96);
  expect(await video.resolvedIds()).toEqual([drawn.id]);
});
