import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform, View } from 'react-native';

import { AboveKeyboard } from '../layout/above-keyboard';
import { TopWindow } from './top-window';

const windows = (...names: string[]) => (
  <View>
    {names.map((name) => (
      <TopWindow key={name} title={name} onClose={jest.fn()}>
        <View testID={name} />
      </TopWindow>
    ))}
  </View>
);
const modalCount = () => screen.UNSAFE_queryAllByType(Modal).length;

test('iOS never has a modal open over another, or while another closes', () => {
  jest.useFakeTimers({ advanceTimers: false });
  const isIos = Platform.OS === 'ios';
  render(windows('first'));
  screen.rerender(windows('first', 'stacked'));
  expect(screen.getByTestId('stacked', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(modalCount()).toBe(isIos ? 1 : 2);

  screen.rerender(windows());
  screen.rerender(windows('straight after'));
  expect(modalCount()).toBe(isIos ? 0 : 1);

  screen.rerender(windows());
  jest.advanceTimersByTime(1000);
  screen.rerender(windows('later'));
  expect(modalCount()).toBe(1);
});

test('content under a banner clears a keyboard that was already up', () => {
  const [banner, height, keyboardTop, spare] = [100, 744, 500, 34];
  expect(Keyboard.isVisible()).toBe(false);
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: keyboardTop } });
  render(<AboveKeyboard spare={spare}>{null}</AboveKeyboard>);
  screen
    .UNSAFE_getByType(View)
    .instance.measure.mockImplementation((done: (...box: number[]) => void) =>
      done(0, 0, 390, height, 0, banner),
    );
  fireEvent(screen.root, 'layout');
  expect(screen.root).toHaveStyle({ paddingBottom: banner + height - keyboardTop - spare });

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
