import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { aText, createProject, makeVideo, saveVersion } from '../../server/test/support/projects';
import { meanColor, screenPicture } from '../support/pictures';
import { desktop, expect, phone, test } from '../support/test';
import { openEditor, pickFile } from './editorPage';
import { threeColors, twoNotes } from './exported';
import { boxOf, pointOn } from './hands';

async function dropFile(page, path, name, type) {
  const dataTransfer = await page.evaluateHandle(
    ([bytes, name, type]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], name, { type }));
      return transfer;
    },
    [[...readFileSync(path)], name, type],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test.describe('on a PC', () => {
  test.use(desktop);

  test('keys, the wheel and dropped files edit the video', async ({ page, editor }) => {
    const { project } = await createProject(editor, { file: await threeColors() });
    const ui = await openEditor(page, editor, project);
    const keys = async (...names) => {
      for (const name of names) await page.keyboard.press(name);
    };
    await keys('Shift+ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft');
    await expect.poll(ui.playheadMs).toBe(1040);
    await keys('s');
    await expect(ui.clips).toHaveCount(2);
    await keys('Delete');
    await expect(ui.bar('Clip 1, 00:04.96')).toBeAttached();
    await keys('Control+z', 'Control+z');
    await expect(ui.bar('Clip 1, 00:06.00')).toBeAttached();
    await keys('Control+Shift+z');
    await expect(ui.clips).toHaveCount(2);

    // Space plays even though a button was clicked last.
    await ui.press('Zoom in');
    await keys('Home', 'Space');
    await expect.poll(ui.playheadMs).toBeGreaterThan(0);
    await keys('k', 'End', 'j');
    await expect(page.getByTestId('clock')).toHaveText(/^00:00\.00/);

    // While typing, letters and spaces are only that.
    await keys('t');
    await expect(page.getByRole('textbox', { name: 'Words' })).toBeFocused();
    await page.keyboard.type('sale jkl');
    await keys('Control+s');
    await expect(page.getByText('v2 · Saved')).toBeVisible();
    await expect(ui.bar('Text: sale jkl')).toBeAttached();
    await expect(ui.clips).toHaveCount(2);

    const scale = await ui.scale();
    const { x, y } = await pointOn(ui.clips.first());
    await page.mouse.move(x, y);
    await page.keyboard.down('Control');
    await page.mouse.wheel(0, 100);
    await page.keyboard.up('Control');
    await expect.poll(ui.scale).toBeLessThan(scale * 0.9);

    await dropFile(page, await twoNotes(), 'theme.wav', 'audio/wav');
    await expect(ui.bar('Music: theme.wav')).toBeAttached();
    await dropFile(page, await makeVideo({ seconds: 1 }), 'more.mp4', 'video/mp4');
    await expect(ui.clips.last()).toHaveAccessibleName('Clip 3, 00:01.00');
    await dropFile(page, import.meta.filename, 'notes.mp4', 'video/mp4');
    await expect(page.getByRole('alert').filter({ hasText: /video/i })).toBeVisible();
    await expect(ui.clips.last()).toHaveAccessibleName('Clip 3, 00:01.00');

    await ui.open('Cut');
    const otherCut = await makeVideo({ seconds: 2 });
    await pickFile(page, otherCut, () => page.getByRole('button', { name: /^Replace footage/ }).click());
    await expect(ui.clips).toHaveCount(1);
    const { timeline } = await ui.save();
    expect(timeline).toMatchObject({
      clips: [{ outMs: 2000 }],
      texts: [{ content: 'sale jkl', endMs: 2000 }],
      music: { volume: 0.5 },
    });

    for (const tool of ['Cut', 'Text', 'Music', 'Color', 'Speech']) {
      await ui.open(tool);
      const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
      expect(violations.map(({ id, nodes }) => `${tool}: ${id} ${nodes[0].html}`)).toEqual([]);
    }
  });
});

test.describe('on a phone', () => {
  test.use(phone);

  test('the timeline scrolls under a fixed playhead, zooms by pinch, and its pins follow cuts', async ({
    page,
    editor,
  }) => {
    const { project, version } = await createProject(editor, { file: await threeColors() });
    await editor.post(`/versions/${version.id}/comments`, { timeMs: 5000, text: 'Brighter here' });
    const ui = await openEditor(page, editor, project);
    const playhead = await boxOf(page.getByTestId('playhead'));
    const scale = await ui.scale();

    const start = await pointOn(ui.clips.first(), 0.5);
    await ui.hand.down(start);
    await ui.hand.slide(start, { x: start.x - 2000 * scale, y: start.y });
    await expect.poll(ui.playheadMs).toBe(2000);
    await ui.hand.up();
    expect(await boxOf(page.getByTestId('playhead'))).toEqual(playhead);

    await ui.seek(2000);
    await ui.press('Split at the playhead');
    await ui.press('Delete the selection');
    await ui.tapBar(/at 00:03: Brighter here/);
    await expect.poll(ui.playheadMs).toBe(3000);
    await expect(page.getByText('Brighter here')).toBeVisible();
    await ui.closePanel();

    await ui.hand.pinch(await pointOn(ui.timeline), 60, 240);
    await expect.poll(ui.scale).toBeGreaterThan(scale * 1.5);
    expect(await ui.playheadMs()).toBe(3000);
  });

  test("in a browser's short window the timeline stays beside a tool, and a long bar keeps its words", async ({
    page,
    editor,
  }) => {
    const { project, version } = await createProject(editor, { file: await threeColors() });
    await saveVersion(editor, version, { texts: [aText({ endMs: 6000 })] });
    await page.setViewportSize({ width: 390, height: 664 });
    const ui = await openEditor(page, editor, project);
    await ui.open('Cut');
    await expect(ui.clips.first()).toBeInViewport();
    await ui.closePanel();

    await ui.hand.pinch(await pointOn(ui.timeline), 60, 240);
    await page.keyboard.press('End');
    await expect.poll(async () => (await ui.bar(/^Text:/).boundingBox()).x).toBeLessThan(-100);
    await expect(ui.timeline.getByText('Order ahead')).toBeInViewport({ ratio: 1 });
  });

  test('a video that the browser cannot play shows its poster until there is a proxy', async ({
    page,
    editor,
  }) => {
    const { project } = await createProject(editor, { color: 'red' });
    // The proxy of so short a video is made too soon to look at the wait.
    await page.route('**/projects/*/media', async (route) => {
      const json = await editor.get(`/projects/${project.id}/media`);
      const items = json.items.map((asset) => ({ ...asset, playUrl: null, proxyStatus: 'pending' }));
      await route.fulfill({ json: { ...json, items } });
    });
    await openEditor(page, editor, project);
    await expect(page.getByText(/Converting this video/)).toBeVisible();
    await expect.poll(async () => meanColor(await screenPicture(page))[0]).toBeGreaterThan(160);
  });

  test('the focus on a bar that is out of view does not shift the bars from under the finger', async ({
    page,
    editor,
  }) => {
    const { project, version } = await createProject(editor);
    const texts = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => aText({ id, content: id }));
    await saveVersion(editor, version, { texts });
    const ui = await openEditor(page, editor, project);
    const offset = async () => (await boxOf(ui.clips.first())).y - (await boxOf(ui.timeline)).y;
    const before = await offset();
    for (const bar of await ui.bar(/^Text:/).all()) await bar.focus();
    expect(await offset()).toBe(before);
  });

  test('an older version opens read-only, and Restore copies it', async ({ page, editor }) => {
    const { project, version: first } = await createProject(editor);
    const titled = await saveVersion(editor, first, { texts: [aText()] });
    await saveVersion(editor, titled, { texts: [] });
    const ui = await openEditor(page, editor, project, `?versionId=${titled.id}`);
    await expect(page.getByText('Version 2 · Read-only')).toBeVisible();
    await ui.tapBar(/^Text:/);
    await page.keyboard.press('Delete');
    await expect(ui.bar('Text: Order ahead')).toHaveAttribute('aria-pressed', 'true');
    await expect(page.getByTestId('end-handle').or(ui.button('Save'))).toHaveCount(0);

    await ui.press('Restore');
    await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).tap();
    await expect(page.getByText('v4 · Saved')).toBeVisible();
    await expect(ui.bar('Text: Order ahead')).toBeAttached();
  });
});
