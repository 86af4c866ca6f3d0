import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { players } from '../../test/fakeVideo';
import { createPlayback } from './playback';
import { StreamPlayer } from './StreamPlayer';

jest.mock('expo-video', () => require('../../test/fakeVideo'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const source = { streamUrl: 'https://server.test/main.m3u8', durationMs: 20_020, fps: 29.97, ratio: 9 / 16 };
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });

async function open(props = {}, playback = createPlayback()) {
  render(<StreamPlayer playback={playback} source={source} {...props} />);
  await pass(0);
  return playback;
}

test('plays HLS, and a pause lands in the middle of the frame that the clock names', async () => {
  const playback = await open();
  expect(players[0].source).toEqual({ uri: source.streamUrl, contentType: 'hls' });
  press('Play');
  await pass(12_345);
  press('Pause');
  const { frame, timeMs } = playback.getState();
  expect([frame, timeMs]).toEqual([370, 12_346]);
  expect(players[0].currentTime).toBeCloseTo((370.5 * 1001) / 30_000, 6);
  expect(screen.getByText('00:12 / 00:20')).toBeTruthy();
});

test('a seek made before the player opens holds, and steps stop at both ends', async () => {
  const playback = createPlayback();
  playback.seek(19_950);
  await open({}, playback);
  expect(playback.getState().frame).toBe(598);
  for (let times = 0; times < 3; times++) press('Next frame');
  expect(playback.getState().frame).toBe(599);
  act(() => playback.step(-1000));
  expect(playback.getState().frame).toBe(0);
});

test('stops on the last frame, and Play then starts over', async () => {
  const playback = await open();
  press('Speed: 1×');
  press('Speed: 1.5×');
  press('Play');
  await pass(10_100);
  expect(playback.getState()).toMatchObject({ playing: false, frame: 599, rate: 2 });
  press('Play');
  expect(playback.getState()).toMatchObject({ playing: true, frame: 0 });
});

test('J and L double the rate, and a pause gives the chosen speed back', async () => {
  const playback = await open();
  act(() => [1, 1, 1, 1].forEach(playback.shuttle));
  expect(playback.getState().rate).toBe(4);
  await pass(1000);
  act(() => [-1, -1].forEach(playback.shuttle));
  await pass(1000);
  expect(playback.getState().timeMs / 1000).toBeCloseTo(2, 0);
  await pass(1500);
  expect(playback.getState()).toMatchObject({ playing: false, frame: 0, rate: 1 });
});

test('shows Play again when the system stops the sound', async () => {
  await open();
  press('Play');
  await pass(100);
  act(() => (players[0].pause(), players[0].emit('playingChange')));
  await pass(1000);
  expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
});

test('a failed stream says so, and is tried again from the same frame', async () => {
  const playback = await open();
  act(() => playback.seek(5005));
  act(() => ((players[0].status = 'error'), players[0].emit('statusChange')));
  expect(screen.getByText('The video could not be played.')).toBeTruthy();
  press('Try again');
  await pass(0);
  expect(players).toHaveLength(1);
  expect(playback.getState()).toMatchObject({ status: 'ready', frame: 150 });
  expect(players[0].currentTime).toBeCloseTo(5.022, 3);
});

test('children lie over the picture and not over its bars', async () => {
  await open({ children: <View testID="drawing" /> });
  layOut(screen.getByTestId('stage'), 390, 320);
  const place = { left: 105, top: 0, width: 180, height: 320 };
  expect(screen.getByTestId('picture')).toHaveStyle(place);
  expect(screen.getByTestId('drawing').parent.parent).toHaveStyle(place);
});

test('thousands of comments make few pins, and a tap near one goes to its frame', async () => {
  const crowd = Array.from({ length: 2000 }, (_, index) => ({
    id: `c${index}`,
    timeMs: index * 3,
    label: '',
  }));
  const onPinPress = jest.fn();
  const playback = await open({ pins: [...crowd, { id: 'late', timeMs: 15_015, label: 'Rin' }], onPinPress });
  const scrubber = screen.getByRole('slider');
  layOut(scrubber, 428, 44);
  expect(screen.getAllByTestId('comment-pin').length).toBeLessThan(20);
  fireEvent(scrubber, 'responderGrant', { nativeEvent: { pageX: 322, locationX: 322 } });
  fireEvent(scrubber, 'responderRelease');
  expect(onPinPress).toHaveBeenCalledWith('late');
  expect(playback.getState().timeMs).toBe(15_015);
});
