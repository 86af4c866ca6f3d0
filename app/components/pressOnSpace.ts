import { Platform } from 'react-native';

/** Props for a switch or a radio, which react-native-web presses on Enter but not on Space. */
export function pressOnSpace(press: () => void): object {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.stopPropagation();
    press();
  };
  return Platform.OS === 'web' ? { onKeyDown } : {};
}
