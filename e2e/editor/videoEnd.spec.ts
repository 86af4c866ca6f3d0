import { createProject, makeVideo } from '../../server/test/support/projects';
import { desktop, expect, test } from '../support/test';
import { openEditor } from './editorPage';
import { boxOf } from './hands';

test.use(desktop);

test('with the playhead at the end, the Editor reopens on the whole video and new speech is heard', async ({
  page,
  editor,
}) => {
  const { project } = await createProject(editor, { file: await makeVideo({ seconds: 6.5 }) });
  const ui = await openEditor(page, editor, project);
  const kept = page.waitForResponse(
    (response) => response.url().endsWith('/playhead') && response.request().postDataJSON().playheadMs > 6000,
  );
  await page.keyboard.press('End');
  await kept;
  await page.reload();
  await expect(page.getByTestId('clock')).toHaveText('00:06.46 / 00:06.50');
  expect((await boxOf(ui.clips.first())).x).toBeGreaterThan(0);

  await ui.open('Speech');
  for (const words of ['Order ahead. Today.', 'Thanks.']) {
    await page.getByRole('textbox', { name: 'Words to read aloud' }).fill(words);
    await ui.press('Add speech');
    await ui.press('Add captions');
    await ui.press('Add another');
  }
  await ui.tapBar('Text: Today.');
  await ui.choose('Serif');
  await ui.press('Style all captions');

  const { speech, texts } = (await ui.save()).timeline;
  expect(speech[0].startMs).toBe(0);
  expect(speech[1].startMs).toBeGreaterThan(texts[1].endMs);
  expect(texts.map(({ font }) => font === 'serif')).toEqual([true, true, false]);
});
