import { aText, createProject, saveVersion } from '../server/test/support/projects';
import { openEditor } from './editor/editorPage';
import { boxOf, pointOn } from './editor/hands';
import { visible } from './support/pictures';
import { desktop, expect, phone, test } from './support/test';

for (const [name, device] of Object.entries({ touch: phone, mouse: desktop }))
  test.describe(`by ${name}`, () => {
    test.use(device);

    test('a title is moved, snapped, resized, rewrapped and typed, one undo step each', async ({
      page,
      editor,
    }) => {
      const { project, version } = await createProject(editor, { color: 'teal' });
      await saveVersion(editor, version, { texts: [aText({ x: 0.4, y: 0.3, sizePt: 100 })] });
      const ui = await openEditor(page, editor, project);
      const stage = visible(page, 'stage');
      const title = stage.getByRole('button', { name: /^Title/ });
      await page.getByTestId('title').waitFor();
      await ui.hand.press(title);
      const picture = await boxOf(visible(page, 'picture'));
      const frame = () => boxOf(page.getByTestId('title-frame'));

      const from = await pointOn(title);
      await ui.hand.down(from);
      await ui.hand.slide(from, { x: from.x + picture.width * 0.1 + 3, y: from.y + picture.height * 0.3 });
      await expect(page.getByTestId('centre-guide')).toBeVisible();
      await ui.hand.up();
      await expect(page.getByTestId('safe-zone')).toBeHidden();

      const { width, height } = await frame();
      await ui.hand.drag(await pointOn(page.getByTestId('corner-grip')), width * 0.15, height * 0.15);
      const oneLine = await frame();
      await ui.hand.drag(await pointOn(page.getByTestId('side-grip')), oneLine.width * 0.2);
      expect((await frame()).height).toBeGreaterThan(1.5 * oneLine.height);

      for (const words of ['Collect at ten', 'Undone']) {
        await ui.hand.press(title);
        await page.getByRole('textbox', { name: 'Words of the title' }).waitFor();
        await page.keyboard.type(words);
        await ui.press('Finish typing');
        await expect(title).toHaveAccessibleName(`Title: ${words}`);
      }
      await ui.press('Undo');

      const [text] = (await ui.save()).timeline.texts;
      expect(text).toMatchObject({ content: 'Collect at ten', x: 0.5 });
      expect(text.y).toBeCloseTo(0.6, 2);
      expect(Math.abs(text.sizePt - 133)).toBeLessThan(5);
    });
  });

test.describe('on a phone', () => {
  test.use(phone);

  test('a pinch resizes a title and leaves it in place', async ({ page, editor }) => {
    const { project, version } = await createProject(editor, { color: 'teal' });
    await saveVersion(editor, version, { texts: [aText({ y: 0.3 })] });
    const ui = await openEditor(page, editor, project);
    await page.getByTestId('title').waitFor();
    await ui.hand.pinch(
      await pointOn(visible(page, 'stage').getByRole('button', { name: /^Title/ })),
      40,
      60,
    );
    expect((await ui.save()).timeline.texts[0]).toMatchObject({ x: 0.5, y: 0.3, sizePt: 120 });
  });
});

test.describe('on a PC', () => {
  test.use(desktop);

  test('arrow keys nudge a title after any handling of it, and step frames again after Escape', async ({
    page,
    editor,
  }) => {
    const { project, version } = await createProject(editor, { color: 'teal' });
    await saveVersion(editor, version, { texts: [aText({ y: 0.3 })] });
    const ui = await openEditor(page, editor, project);
    await page.getByTestId('title').waitFor();
    await ui.hand.press(visible(page, 'stage').getByRole('button', { name: /^Title/ }));
    await page.keyboard.press('Shift+ArrowDown');
    for (const grip of ['corner-grip', 'side-grip']) {
      await ui.hand.drag(await pointOn(page.getByTestId(grip)), -8);
      await page.keyboard.press('ArrowRight');
    }
    expect(await ui.playheadMs()).toBe(0);
    await page.keyboard.press('Escape');
    await page.keyboard.press('ArrowRight');
    await expect.poll(ui.playheadMs).toBe(40);

    const [{ x, y }] = (await ui.save()).timeline.texts;
    expect(x).toBeCloseTo(0.51, 3);
    expect(y).toBeCloseTo(0.35, 3);
  });
});
