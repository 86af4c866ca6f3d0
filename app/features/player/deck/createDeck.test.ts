import { createDeck } from './createDeck';

jest.mock('expo-video', () => require('../../../test/fakeVideo'));

async function loadedDeck() {
  jest.useFakeTimers();
  const deck = createDeck({ kind: 'sound', onChange() {}, onInterrupted() {} });
  deck.load('song.m4a');
  await jest.advanceTimersByTimeAsync(0);
  return deck;
}
afterEach(() => jest.useRealTimers());

test('its time runs on after a seek, though nobody asks for its status', async () => {
  const deck = await loadedDeck();
  deck.seek(5);
  deck.setRunning(true);
  expect(deck.seconds()).toBe(5);
  jest.advanceTimersByTime(1000);
  expect(deck.seconds()).toBe(6);
});

test('a change of speed leaves it paused', async () => {
  const deck = await loadedDeck();
  deck.setRate(2);
  expect(deck.player.playing).toBe(false);
});
