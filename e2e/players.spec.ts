import { aText, createProject, makeMedia, saveVersion, upload } from '../server/test/support/projects';
import { makeNumberedVideo, shownNumber, visible } from './support/pictures';
import { desktop, expect, phone, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectNumber = (page, number) => expect.poll(() => shownNumber(page)).toBe(number);
const msOf = (frame) => Math.round((frame * 1001) / 30);

/** A pause seeks to its exact frame, which is painted a moment after the seek has ended. */
async function restingNumber(page) {
  const isSeeking = () => [...document.querySelectorAll('video')].some((video) => video.seeking);
  const seen = [];
  const rests = async () => {
    seen.push((await page.evaluate(isSeeking)) ? NaN : await shownNumber(page));
    return seen.length >= 4 && seen.slice(-4).every((number) => number === seen.at(-1));
  };
  await expect.poll(rests, { intervals: [250] }).toBe(true);
  return seen.at(-1);
}

/** Three clips of 30 frames at 29.97 a second, out of order and from two files; `numbers` is what each frame shows. */
async function cutVersion(editor) {
  const rate = '30000/1001';
  const { project, asset, version } = await createProject(editor, {
    file: await makeNumberedVideo({ rate }),
  });
  const other = await upload(editor, await makeNumberedVideo({ rate, first: 1000 }), {
    projectId: project.id,
  });
  const pieces = [
    [asset, 97, 0],
    [other, 41, 1000],
    [asset, 11, 0],
  ];
  const clips = pieces.map(([{ id }, from]) => ({ assetId: id, inMs: msOf(from), outMs: msOf(from + 30) }));
  const numbers = pieces.flatMap(([, from, first]) =>
    Array.from({ length: 30 }, (_, at) => first + from + at),
  );
  return { project, version: await saveVersion(editor, version, { clips }), numbers };
}

async function openReview(page, editor, version) {
  const link = await editor.post('/share-links', { projectId: version.projectId, versionId: version.id });
  await page.goto(link.url);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Rin');
  await button(page, 'Start reviewing').click();
  await button(page, 'Play').waitFor();
}

const openEditor = (page, editor, version) =>
  page.goto(`${editor.url}/app/projects/${version.projectId}/edit`);

/** Keeps a meter on all that the page mixes, and lets the test reach it. */
function addMeter() {
  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...rest) {
    if (target instanceof AudioDestinationNode)
      connect.call(this, (window.meter ??= this.context.createAnalyser()));
    return connect.call(this, target, ...rest);
  };
  window.levelAt = (hertz) => {
    if (!window.meter) return -Infinity;
    const levels = new Float32Array(window.meter.frequencyBinCount);
    window.meter.getFloatFrequencyData(levels);
    return levels[Math.round((hertz * window.meter.fftSize) / window.meter.context.sampleRate)];
  };
}

test.describe('at a PC', () => {
  test.use({ ...desktop, serviceWorkers: 'block' });

  for (const [name, open] of [
    ['the Review page', openReview],
    ['the Editor', openEditor],
  ])
    test(`${name} shows the exact frame after steps, jumps, a pause and the end`, async ({
      page,
      editor,
    }) => {
      const { version, numbers } = await cutVersion(editor);
      await open(page, editor, version);
      await expectNumber(page, numbers[0]);

      let frame = 0;
      for (const stride of [1, 1, 30, -1, -1, -1, 1, 30, -1, 1, 1, -30, -30]) {
        await page.keyboard.press(
          `${Math.abs(stride) > 1 ? 'Shift+' : ''}Arrow${stride > 0 ? 'Right' : 'Left'}`,
        );
        await expectNumber(page, numbers[(frame += stride)]);
      }

      // Wherever a pause lands, a step there and back shows the same picture again.
      await page.keyboard.press('Space');
      await page.waitForFunction(() =>
        [...document.querySelectorAll('video')].some((video) => !video.paused && video.played.length),
      );
      await page.keyboard.press('k');
      await button(page, 'Play').waitFor();
      const paused = numbers.indexOf(await restingNumber(page));
      const away = paused > 0 ? ['ArrowLeft', 'ArrowRight', -1] : ['ArrowRight', 'ArrowLeft', 1];
      await page.keyboard.press(away[0]);
      await expectNumber(page, numbers[paused + away[2]]);
      await page.keyboard.press(away[1]);
      await expectNumber(page, numbers[paused]);

      await page.keyboard.press('l');
      await expectNumber(page, numbers.at(-1));
      await button(page, 'Play').waitFor();
      await page.keyboard.press('j');
      await expectNumber(page, numbers[0]);
    });

  test('the stream has sound, thumbnails and a full screen that keeps its place', async ({
    page,
    editor,
  }) => {
    const { version, numbers } = await cutVersion(editor);
    await openReview(page, editor, version);
    await button(page, 'Play').click();
    await expect
      .poll(() => page.locator('video').evaluate((video) => video.webkitAudioDecodedByteCount))
      .toBeGreaterThan(0);
    await expectNumber(page, numbers.at(-1));

    await page.getByRole('slider', { name: 'Position in the video' }).hover();
    await expect(page.getByTestId('scrubber-peek')).toContainText('00:01');
    await expect(page.getByTestId('scrubber-peek').locator('img')).toHaveJSProperty('complete', true);

    await button(page, 'Full screen').click();
    await page.keyboard.press('ArrowLeft');
    await expectNumber(page, numbers.at(-2));
    await button(page, 'Exit full screen').click();
    await expectNumber(page, numbers.at(-2));
  });

  test('a stream waits for a late segment, and then plays to its end', async ({ page, editor }) => {
    const { version, numbers } = await cutVersion(editor);
    await page.route('**/*0p/2.m4s', async (route) => {
      await page.waitForFunction(() => {
        const { currentTime, seeking, readyState } = document.querySelector('video');
        return currentTime > 0.9 && (seeking || readyState < 3);
      });
      await route.continue();
    });
    await openReview(page, editor, version);
    await expectNumber(page, numbers[0]);
    await button(page, 'Play').click();
    await expectNumber(page, numbers.at(-1));
  });

  test('a short stream gets sharp in a pause, on the same frame, and plays on', async ({ page, editor }) => {
    const { version } = await createProject(editor, { file: await makeNumberedVideo({ seconds: 2 }) });
    // However soon the server is done, the player first finds the large rendition unrendered.
    await page.route(
      '**/main.m3u8',
      async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, body: (await response.text()).replace('"yes"', '"no"') });
      },
      { times: 1 },
    );
    await openReview(page, editor, version);
    await button(page, 'Next frame').click();
    await expect(page.locator('video')).toHaveJSProperty('videoHeight', 1080, { timeout: 120_000 });
    await expectNumber(page, 1);
    await button(page, 'Play').click();
    await expectNumber(page, 59);
  });

  test('a stream that cannot be loaded says so, and plays after Try again', async ({ page, editor }) => {
    const { version, numbers } = await cutVersion(editor);
    await page.route('**/main.m3u8', (route) => route.fulfill({ status: 404 }));
    await openReview(page, editor, version);
    await expect(page.getByText('The video could not be played.')).toBeVisible();
    await page.unroute('**/main.m3u8');
    await button(page, 'Try again').click();
    await button(page, 'Next frame').click();
    await expectNumber(page, numbers[1]);
  });

  test('the Editor mixes clip sound and music at their volumes', async ({ page, editor }) => {
    const { project, asset, version } = await createProject(editor, { seconds: 20, color: 'gray' });
    const song = await makeMedia('m4a', [
      '-f',
      'lavfi',
      '-i',
      'sine=frequency=3000:sample_rate=48000:duration=20',
    ]);
    const music = await upload(editor, song, { kind: 'audio', projectId: project.id });
    const clips = [{ assetId: asset.id, inMs: 0, outMs: 20_000, volume: 2 }];
    await saveVersion(editor, version, { clips, music: { assetId: music.id, volume: 0.2 } });
    await page.addInitScript(addMeter);
    await openEditor(page, editor, version);

    // Both tones are equally loud in their files, so they must end up 20 dB apart.
    await expect(async () => {
      if (await button(page, 'Play').isVisible()) await button(page, 'Play').click();
      const [clip, track] = await page.evaluate(() => [440, 3000].map(window.levelAt));
      expect(Math.abs(clip - track - 20)).toBeLessThan(1.5);
    }).toPass({ timeout: 120_000, intervals: [250] });
  });

  test('the Editor keeps titles and the clock going where footage or fonts cannot be had', async ({
    page,
    editor,
  }) => {
    const { version } = await createProject(editor);
    await saveVersion(editor, version, { texts: [aText({ endMs: 2000 })] });
    const withheld = (route) =>
      route.request().resourceType() === 'media' || /Inter/.test(route.request().url())
        ? route.abort()
        : route.continue();
    await page.route('**/*', withheld);
    await openEditor(page, editor, version);
    await expect(page.getByText('The picture could not be loaded.')).toBeVisible();
    await expect(page.getByTestId('rough-title')).toHaveText('Order ahead');
    await button(page, 'Play').click();
    await expect(page.getByTestId('clock')).toContainText('00:01.9');

    await page.unroute('**/*');
    await visible(page, 'stage').getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByTestId('shown-footage')).toBeVisible();
  });
});

test('on a phone the picture keeps its ratio and the whole bar is in view, upright and on its side', async ({
  editor,
  openPage,
}) => {
  const { version } = await createProject(editor);
  const page = await openPage(phone);
  await openReview(page, editor, version);
  for (const viewport of [
    { width: 320, height: 568 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    await expect(async () => {
      const [stage, picture] = await Promise.all(
        ['stage', 'picture'].map((id) => page.getByTestId(id).boundingBox()),
      );
      expect(picture.width / picture.height).toBeCloseTo(9 / 16, 1);
      expect(Math.abs(picture.height - stage.height)).toBeLessThanOrEqual(1);
    }).toPass();
    await expect(button(page, 'Full screen')).toBeInViewport({ ratio: 1 });
  }
});
