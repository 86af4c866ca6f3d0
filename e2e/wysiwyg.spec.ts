import { writeFile } from 'node:fs/promises';
import { aText, createProject, exportVersion, makeVideo, saveVersion } from '../server/test/support/projects';
import { filePicture, inkLines, meanColor, screenPicture } from './support/pictures';
import { desktop, expect, test } from './support/test';

test.use({ ...desktop, deviceScaleFactor: 2 });
test.slow();

/** Each case has the stage to itself for three frames at 24 a second, and is compared on the middle one. */
const caseMs = 125;
const timesOf = (index) => ({ startMs: index * caseMs, endMs: (index + 1) * caseMs });

/** Calls `compare(onScreen, exported, index)` for each case, until it passes. */
async function compareWithExport({ page, server, editor }, version, count, compare) {
  const file = test.info().outputPath('export.mp4');
  await writeFile(file, (await exportVersion(editor, version)).bytes);
  await page.goto(`${server.url}/app/projects/${version.projectId}/edit`);
  await expect(page.getByTestId('shown-footage')).toBeVisible();
  for (let index = 0; index < count; index++) {
    for (let step = 0; step < (index === 0 ? 1 : 3); step++) await page.keyboard.press('ArrowRight');
    await expect(page.getByTestId('rough-title')).toHaveCount(0);
    let exported;
    await expect(async () => {
      const onScreen = await screenPicture(page);
      if (exported?.data.length !== onScreen.data.length)
        exported = await filePicture(file, 3 * index + 1, onScreen);
      compare(onScreen, exported, index);
    }).toPass({ timeout: 60_000 });
  }
}

function expectSameColor(onScreen, exported, name) {
  const wanted = meanColor(exported);
  const apart = meanColor(onScreen).map((level, channel) => Math.abs(level - wanted[channel]));
  expect(Math.max(...apart), `mean color of ${name}`).toBeLessThanOrEqual(3);
}

const words = 'Order ahead and collect at ten 秋の新メニュー、本日から';
const titles = [
  { font: 'sans', content: words, lines: 3 },
  { font: 'serif', content: words, backing: 'shadow', align: 'left', y: 0.2, lines: 3 },
  { font: 'display', content: words, backing: 'plate', align: 'right', wrapWidth: 0.6, x: 0.6, lines: 4 },
  { font: 'rounded', content: words, backing: 'none', color: '#FFD60A', y: 0.8, lines: 3 },
  { font: 'handwriting', content: words, sizePt: 110, lines: 4 },
  { content: 'مرحبا بكم عندنا 50% كل المساء حتما', wrapWidth: 0.7, lines: 2 },
  { content: 'Sale 🎉😀\nToo ⭐ soon', sizePt: 140, lines: 2 },
  { content: `It's "5:00"\n100% C:\\new %{n}`, lines: 2 },
  { content: 'Half outside', x: 1, y: 0.1, sizePt: 120, lines: 1 },
];

test('titles have the same place, size and line breaks in the editor as in the export', async ({
  page,
  server,
  editor,
}) => {
  const { version } = await createProject(editor, { seconds: titles.length / 8, color: '0x304050' });
  const texts = titles.map(({ lines, ...fields }, index) =>
    aText({ id: `t${index}`, ...timesOf(index), ...fields }),
  );
  const saved = await saveVersion(editor, version, { texts });

  await compareWithExport({ page, server, editor }, saved, titles.length, (onScreen, exported, index) => {
    const name = JSON.stringify(titles[index]);
    const [shown, wanted] = [inkLines(onScreen), inkLines(exported)];
    expect([shown.length, wanted.length], `lines of ${name}`).toEqual([
      titles[index].lines,
      titles[index].lines,
    ]);
    const apart = shown.flat().map((edge, at) => Math.abs(edge - wanted.flat()[at]));
    expect(Math.max(...apart), `edges of ${name}`).toBeLessThanOrEqual(0.01);
    expectSameColor(onScreen, exported, name);
  });
});

const colors = [
  {},
  { brightness: 0.4 },
  { brightness: -0.5, contrast: 0.6 },
  { contrast: -0.7, saturation: 0.9 },
  { saturation: -1 },
  { brightness: 0.9, contrast: 0.9, saturation: -0.6 },
];

for (const fit of ['fit', 'fill'])
  test(`color, fades and a canvas set to ${fit} look the same in the editor as in the export`, async ({
    page,
    server,
    editor,
  }) => {
    const file = await makeVideo({ seconds: 2, size: '320x180' });
    const { version, asset } = await createProject(editor, { file });
    const clips = colors.map((color, index) => ({
      assetId: asset.id,
      inMs: 250 * index,
      outMs: 250 * index + caseMs,
      color,
    }));
    const fading = {
      content: 'Fade',
      sizePt: 300,
      backing: 'plate',
      endMs: colors.length * caseMs,
      fadeMs: 300,
    };
    const saved = await saveVersion(editor, version, {
      canvas: { ...version.timeline.canvas, aspect: '1:1', fit },
      color: { brightness: 0, contrast: 0, saturation: 0.1 },
      clips,
      texts: [aText(fading)],
    });

    await compareWithExport({ page, server, editor }, saved, colors.length, (onScreen, exported, index) =>
      expectSameColor(onScreen, exported, JSON.stringify(colors[index])),
    );
  });
