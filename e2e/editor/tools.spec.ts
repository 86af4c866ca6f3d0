import { createProject, makeVideo } from '../../server/test/support/projects';
import { loudness } from '../../server/test/support/sound';
import { desktop, expect, phone, test } from '../support/test';
import { openEditor, pickFile } from './editorPage';
import { exported, nameOfColor, threeColors, twoNotes } from './exported';
import { boxOf, pointOn } from './hands';

for (const [input, device] of Object.entries({ touch: phone, mouse: desktop }))
  test.describe(`by ${input}`, () => {
    test.use(device);

    test('Cut: split, delete, trim, reorder, mute, add a video and change the canvas', async ({
      page,
      editor,
    }) => {
      const { project } = await createProject(editor, { file: await threeColors() });
      const ui = await openEditor(page, editor, project);
      for (const timeMs of [2000, 4000]) {
        await ui.seek(timeMs);
        await ui.press('Split at the playhead');
      }
      await expect(ui.clips).toHaveCount(3);
      await ui.press('Delete the selection');
      await expect(ui.clips).toHaveCount(2);

      // The handle clings to the playhead, so the trim is exact though the drag falls short.
      await ui.seek(1000);
      await ui.tapBar(/^Clip 1/);
      await ui.hand.drag(await pointOn(page.getByTestId('start-handle')), 1000 * (await ui.scale()) - 5);
      await expect(ui.bar('Clip 1, 00:01.00')).toBeAttached();
      await ui.press('Undo');
      await expect(ui.bar('Clip 1, 00:02.00')).toBeAttached();
      await ui.press('Redo');

      const blue = await pointOn(ui.bar(/^Clip 2/), 0.7);
      await ui.hand.down(blue);
      if (ui.touch) await page.getByText('Position 2 of 2').waitFor();
      await ui.hand.slide(blue, { x: blue.x - 70, y: blue.y });
      await expect(page.getByText('Position 1 of 2')).toBeVisible();
      await ui.hand.up();

      await ui.open('Cut');
      await ui.choose('Mute', 'switch');
      await ui.open('Cut', 'Videos');
      const yellow = await makeVideo({ color: 'yellow', seconds: 1, size: '320x180', sound: false });
      await pickFile(page, yellow, () => ui.hand.press(page.getByRole('button', { name: /^Add video/ })));
      await expect(ui.clips).toHaveCount(3);
      await ui.open('Cut', 'Canvas');
      await ui.choose('1:1');
      await ui.choose('Fill the canvas', 'switch');

      const video = await exported(editor, await ui.save());
      expect(video.size).toEqual([720, 720]);
      expect(video.colorRuns()).toEqual([
        ['blue', 48],
        ['yellow', 24],
        ['red', 24],
      ]);
      expect(nameOfColor(video.colorAt(500, 0.02, 0.02))).toBe('blue');
      expect(video.toneAt(440, 200, 1800)).toBeLessThan(0.001);
      expect(video.toneAt(440, 3200, 3800)).toBeGreaterThan(0.08);
    });

    test('Text and Color: type, style, drag and time a title, and grade one clip', async ({
      page,
      editor,
    }) => {
      const { project, version: first } = await createProject(editor, { color: '0x406090', seconds: 6 });
      const ui = await openEditor(page, editor, project);
      await ui.open('Text');
      await ui.press('Add text');
      const content = `50% "off": 秋\\`;
      await expect(page.getByRole('textbox', { name: 'Words' })).toBeFocused();
      await page.keyboard.type(content);
      await ui.open('Text', 'Font');
      await ui.choose('Rounded');
      await ui.enter('Size, exact value', '900');
      await expect(page.getByRole('alert').filter({ hasText: /12.*400/ })).toBeVisible();
      await ui.enter('Size, exact value', '110');
      await ui.open('Text', 'Style');
      await ui.choose('Plate');
      await ui.enter('Plate color, color code', 'ffff00');
      await ui.hand.press(
        page.getByRole('radiogroup', { name: 'Text color' }).getByRole('radio', { name: 'Black' }),
      );
      await ui.open('Text', 'Timing');
      await ui.enter('End', '0:09');
      await expect(page.getByText('Enter a time from 00:00.04 to 00:06.00.')).toBeVisible();
      await ui.enter('End', '2');
      await ui.closePanel();

      const { height } = await boxOf(page.getByTestId('picture').last());
      await ui.hand.drag(await pointOn(page.getByRole('button', { name: /^Title:/ })), 0, -height / 4);
      await ui.hand.drag(await pointOn(ui.bar(/^Text:/)), 1000 * (await ui.scale()));

      await ui.seek(4000);
      await ui.press('Split at the playhead');
      await ui.tapBar(/^Clip 2/, 0.7);
      await ui.open('Color');
      await ui.choose('Clip 2');
      await ui.choose('Mono');
      await ui.choose('Whole video');
      await ui.open('Color', 'Adjust');
      const slider = page.getByRole('slider', { name: 'Brightness' });
      await ui.hand.drag(await pointOn(slider), 20);
      await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
      await ui.press('Undo');
      await expect(slider).toHaveAttribute('aria-valuenow', '0');
      await ui.enter('Brightness, exact value', '25');

      const version = await ui.save();
      expect(version.timeline.texts).toMatchObject([
        { content, font: 'rounded', sizePt: 110, x: 0.5, startMs: 1000, endMs: 3000 },
      ]);
      const video = await exported(editor, version);
      const plate = video.centreOf('yellow', 2000);
      expect(plate.x).toBeCloseTo(0.5, 1);
      expect(plate.y).toBeCloseTo(0.25, 1);
      expect([video.centreOf('yellow', 900), video.centreOf('yellow', 3100)]).toEqual([undefined, undefined]);
      const original = (await exported(editor, first)).colorAt(500);
      video
        .colorAt(500)
        .forEach((value, n) => expect(Math.abs(value - 1.25 * original[n])).toBeLessThanOrEqual(3));
      const grey = video.colorAt(5000);
      expect(Math.max(...grey) - Math.min(...grey)).toBeLessThan(4);
    });

    test('Music and Speech: a looped track sinks under a voice, which gets captions', async ({
      page,
      editor,
    }) => {
      const { project } = await createProject(editor, { color: 'blue', seconds: 6, sound: false });
      const ui = await openEditor(page, editor, project);
      await ui.open('Music');
      await pickFile(page, await twoNotes(), () => ui.press('Add music'));
      await ui.enter('Volume, exact value', '25');
      await ui.open('Music', 'Timing');
      await ui.enter('Start point, exact value', '1');

      await ui.open('Speech');
      await page.getByRole('textbox', { name: 'Words to read aloud' }).fill('Order ahead.');
      await ui.press('Add speech');
      await expect(ui.button('Listen')).toBeVisible();
      await ui.hand.drag(await pointOn(ui.bar(/^Speech:/)), 2500 * (await ui.scale()));
      await ui.press('Add captions');
      await expect(ui.bar('Text: Order ahead.')).toBeAttached();

      const version = await ui.save();
      expect(version.timeline.speech).toMatchObject([{ startMs: 2500 }]);
      const video = await exported(editor, version);
      expect(video.toneAt(3000, 200, 800)).toBeLessThan(0.002);
      expect(video.toneAt(5000, 200, 800)).toBeCloseTo(0.1, 1);
      expect(video.toneAt(5000, 2600, 3000)).toBeLessThan(0.04);
      expect(loudness(video.sound, 2600, 3000)).toBeGreaterThan(0.04);
      expect(video.toneAt(5000, 4600, 4900)).toBeCloseTo(0.1, 1);
      expect(video.toneAt(5000, 5850, 5950)).toBeLessThan(0.02);
      expect(video.centreOf('black', 2800).y).toBeCloseTo(0.76, 1);
      expect(video.centreOf('black', 2300)).toBeUndefined();
    });
  });
