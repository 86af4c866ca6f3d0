import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Stage } from '@features/player/Stage';
import { DrawingSurface } from './DrawingSurface';

test('measures a stroke against the picture, and not the bars beside it', async () => {
  const onStroke = jest.fn();
  render(
    <Stage ratio={0.5} picture={null}>
      <DrawingSurface pen={{ tool: 'box', color: '#FFD60A' }} ratio={0.5} onStroke={onStroke} />
    </Stage>,
  );
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout: { width: 400, height: 400 } } });
  await act(() => new Promise(setImmediate));
  fireGestureHandler(getByGestureTestId('draw'), [
    { state: State.BEGAN, x: 50, y: 100 },
    { state: State.ACTIVE, x: 60, y: 110 },
    { x: 260, y: 200 },
    { state: State.END, x: 260, y: 200 },
  ]);
  expect(onStroke.mock.calls.map(([{ color, points }]) => [color, points.join(' ')])).toEqual([
    ['#FFD60A', '0.25,0.25 1,0.25 1,0.5 0.25,0.5 0.25,0.25'],
  ]);
});
