import { fireEvent, render, screen } from '@testing-library/react-native';
import { Slider } from './Slider';

function showSlider() {
  const onCommit = jest.fn();
  render(
    <Slider
      label="Brightness"
      value={0.2}
      min={-1}
      max={1}
      step={0.01}
      defaultValue={0}
      scale={100}
      unit="%"
      onChange={() => {}}
      onCommit={onCommit}
    />,
  );
  return onCommit;
}

function type(text) {
  fireEvent.changeText(screen.getByLabelText('Brightness, exact value'), text);
  fireEvent(screen.getByLabelText('Brightness, exact value'), 'blur');
}

test.each([
  ['35', 0.35],
  [' -12,5 %', -0.125],
  ['－４０％', -0.4],
])('typing %j sets %d', (text, value) => {
  const onCommit = showSlider();
  type(text);
  expect(onCommit.mock.calls).toEqual([[value]]);
});

test.each(['101', 'bright', '', '1.2.3'])('typing %j is refused with the range', (text) => {
  const onCommit = showSlider();
  type(text);
  expect(onCommit).not.toHaveBeenCalled();
  expect(screen.getByText('Enter a value from -100% to 100%.')).toBeOnTheScreen();
});
