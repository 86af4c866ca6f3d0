import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform } from 'react-native';
import { setOnline } from '@data/connectivity';
import { players } from '../../test/fakeVideo';
import { answerWith } from '../../test/renderScreen';
import { TitleHandles } from '../stage/TitleHandles';
import { createPlayback } from './playback';
import { PreviewPlayer } from './PreviewPlayer';
import { prepareTitle } from './titles/useTitleDrawing';

jest.mock('expo-video', () => require('../../test/fakeVideo'));
jest.mock('./titles/fontAccess', () => ({
  ...jest.requireActual('./titles/fontAccess'),
  readFace: async (face) =>
    new Uint8Array(
      require('node:fs').readFileSync(
        `${__dirname}/../../../node_modules/${require('@core/text/faces').faceFiles[face]}`,
      ),
    ),
}));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const clip = (assetId, inMs, outMs, more = {}) => ({
  id: `${assetId}${inMs}`,
  assetId,
  inMs,
  outMs,
  ...more,
});
const title = {
  id: 'title',
  content: 'Sale 🎉',
  startMs: 0,
  endMs: 1000,
  x: 0.5,
  y: 0.3,
  sizePt: 100,
  color: '#fff',
};
const neutral = { brightness: 0, contrast: 0, saturation: 0 };
const media = {
  a: { url: 'a.mp4' },
  b: { url: 'b.mp4' },
  hopeless: { unplayable: true },
  broken: { url: 'broken.mp4' },
  song: { url: 'song.m4a', durationMs: 3000 },
};
const speech = { hello: { url: 'hello.m4a', durationMs: 1000 } };
const hidden = { includeHiddenElements: true };

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const playerOf = (uri) => players.find(({ source }) => source?.uri === uri);
const shown = () => screen.getByTestId('shown-footage').findByType('VideoView').props.player;

async function open(fields, overlay = () => null) {
  const playback = createPlayback();
  const onRender = jest.fn();
  const tree = (changes = {}, props = {}) => {
    const canvas = { aspect: '1:1', fit: 'fit', fps: 25, sourceRatio: 1 };
    const timeline = {
      canvas,
      clips: [clip('a', 0, 8000)],
      texts: [],
      speech: [],
      color: neutral,
      ...fields,
      ...changes,
    };
    return (
      <Profiler id="preview" onRender={onRender}>
        <PreviewPlayer {...{ playback, timeline, media, speech }} projectId="project" {...props}>
          {overlay(playback, timeline)}
        </PreviewPlayer>
      </Profiler>
    );
  };
  render(tree());
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 360, height: 360 } } });
  await pass(0);
  return { playback, onRender, edit: (...changes) => screen.rerender(tree(...changes)) };
}

test('plays through cuts on time, and never shows footage that was cut', async () => {
  const clips = [clip('a', 1000, 1400), clip('b', 5000, 5400), clip('a', 3000, 3400), clip('a', 0, 400)];
  const { playback } = await open({ clips });
  act(playback.play);
  const visited = new Set();
  for (let ms = 0; ms < 1650; ms += 16) {
    const { source, currentTime } = shown();
    const holder = clips.find(
      ({ assetId, inMs, outMs }) =>
        source.uri === `${assetId}.mp4` && currentTime >= inMs / 1000 && currentTime < outMs / 1000,
    );
    visited.add(holder);
    await pass(16);
  }
  expect([...visited]).toEqual(clips);
  expect(playback.getState()).toMatchObject({ playing: false, frame: 39 });
});

test('a plain split, and an edit elsewhere, leave the footage playing; only the volume follows', async () => {
  const { playback, edit } = await open({});
  act(playback.play);
  await pass(500);
  const seeks = [...shown().seeks];
  edit({ clips: [clip('a', 0, 1000), clip('a', 1000, 8000, { volume: 0.5 })] });
  await pass(1000);
  expect(shown()).toMatchObject({ seeks, playing: true, volume: 0.5 });
});

test('a trim shows the new footage under the playhead at once', async () => {
  const { playback, edit } = await open({});
  act(() => playback.seek(1000));
  edit({ clips: [clip('a', 2000, 8000)] });
  expect(shown().currentTime).toBeCloseTo(3.02);
});

test('music loops from its start point, and sinks while speech plays', async () => {
  const music = { assetId: 'song', volume: 0.8, fromMs: 1000 };
  const { playback } = await open({ music, speech: [{ id: 'hello', startMs: 2200 }] });
  act(playback.play);
  await pass(1000);
  expect(playerOf('song.m4a')).toMatchObject({ playing: true, volume: 0.8 });
  expect(playerOf('hello.m4a').playing).toBe(false);
  await pass(1700);
  expect(playerOf('song.m4a').volume).toBeCloseTo(0.2);
  expect(playerOf('song.m4a').currentTime).toBeCloseTo(1.7, 1);
  expect(playerOf('hello.m4a').currentTime).toBeCloseTo(0.5, 1);
  act(playback.pause);
  expect(players.filter(({ playing }) => playing)).toEqual([]);
});

test('playing renders nothing between one cut or title and the next', async () => {
  const { playback, onRender } = await open({ texts: [{ ...title, endMs: 8000 }] });
  act(playback.play);
  await pass(1000);
  onRender.mockClear();
  for (let step = 0; step < 20; step++) await pass(100);
  expect(playback.getState().frame).toBeGreaterThan(70);
  expect(onRender).not.toHaveBeenCalled();
});

test.each([
  ['unready', true, /Converting this video/],
  ['hopeless', true, /No preview could be made/],
  ['broken', true, /could not be loaded/],
  ['broken', false, /No picture while offline/],
])('%s footage (online: %s) is explained, and the clock runs on past it', async (assetId, online, words) => {
  setOnline(online);
  const { playback } = await open({ clips: [clip(assetId, 0, 1000), clip('a', 4000, 6000)] });
  expect(screen.getByText(words)).toBeTruthy();
  act(playback.play);
  await pass(1500);
  expect(screen.queryByText(words)).toBeNull();
  expect(shown().currentTime).toBeCloseTo(4.5, 0);
});

test("contrast is a filter on Android, and the server's render on iOS", async () => {
  const requests = answerWith({ 'POST /projects/:id/previews': { streamUrl: 'draft.m3u8' } });
  const clips = [clip('a', 2000, 4000, { color: { ...neutral, contrast: 0.25 } })];
  const { edit } = await open({ clips, color: { ...neutral, contrast: 0.25 }, texts: [title] });
  await pass(1000);
  const picture = () => [shown().source.uri, screen.getByTestId('shown-footage').props.style[1].filter];
  if (Platform.OS === 'ios') {
    expect(requests.map(({ body }) => Object.keys(body.timeline))).toEqual([['canvas', 'color', 'clips']]);
    expect(picture()).toEqual(['draft.m3u8', undefined]);
  } else expect(picture()).toEqual(['a.mp4', 'brightness(1) contrast(1.5) saturate(1)']);

  edit({}, { showOriginalColor: true });
  await pass(100);
  expect(picture()).toEqual(['a.mp4', undefined]);
});

describe('a title on the stage', () => {
  async function openTitle() {
    expect(await prepareTitle({ content: title.content, font: 'sans' })).toBe(true);
    const log = [];
    const edits = {
      onGestureBegin: () => log.push('begin'),
      onChange: (_id, changes) => log.push(changes),
      onGestureEnd: () => log.push('end'),
    };
    const opened = await open({ texts: [title] }, (playback, timeline) => (
      <TitleHandles {...{ playback, timeline }} selectedId="title" onSelect={() => {}} {...edits} />
    ));
    return { ...opened, log, handle: screen.getByRole('button', { name: 'Title: Sale 🎉' }) };
  }
  function gesture(element, ...steps) {
    const event = (...fingers) => {
      const touches = fingers.map(([pageX, pageY]) => ({ pageX, pageY }));
      return { nativeEvent: { ...touches[0], touches } };
    };
    fireEvent(element, 'responderGrant', event([0, 0]));
    for (const fingers of steps) fireEvent(element, 'responderMove', event(...fingers));
    fireEvent(element, 'responderRelease');
  }

  test('is drawn as outlines, only during its time', async () => {
    const { playback } = await openTitle();
    expect(screen.getByTestId('title', hidden).findAllByType('RNSVGPath').length).toBeGreaterThan(4);
    act(() => playback.seek(1000));
    expect(screen.queryByTestId('title', hidden)).toBeNull();
  });

  test('is dragged as one gesture, and snaps to the centre', async () => {
    const { log, handle } = await openTitle();
    gesture(handle, [[36, 0]], [[3, 70]]);
    expect(log).toEqual(['begin', { x: 0.6, y: 0.3 }, { x: 0.5, y: 0.5 }, 'end']);
  });

  test('is pinched larger', async () => {
    const { log, handle } = await openTitle();
    gesture(
      handle,
      [
        [0, 0],
        [40, 0],
      ],
      [
        [0, 0],
        [60, 0],
      ],
      [[90, 0]],
    );
    expect(log).toEqual(['begin', { sizePt: 100 }, { sizePt: 150 }, 'end']);
  });

  test('is typed after a tap, and keeps its words if the field is left empty', async () => {
    const { log, handle } = await openTitle();
    gesture(handle);
    expect(log).toEqual([]);
    for (const typed of ['New', ' '])
      fireEvent.changeText(screen.getByLabelText('Words of the title'), typed);
    fireEvent.press(screen.getByRole('button', { name: 'Finish typing' }));
    expect(log).toEqual(['begin', { content: 'New' }, { content: 'Sale 🎉' }, 'end']);
  });
});
