import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { spacing } from '../../src/theme/tokens';
import { flushUpdates, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const SCREEN_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const KEYBOARD_EVENT = {
  endCoordinates: { height: KEYBOARD_HEIGHT, screenY: SCREEN_HEIGHT - KEYBOARD_HEIGHT },
};

async function showKeyboard({ inputTop }: { inputTop: number }) {
  const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop) };
  const spy = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  await act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT);
    DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT);
  });
  spy.mockRestore();
  await flushUpdates();
}

beforeEach(async () => {
  await renderApp();
  await pressButton('New gig');
  jest.mocked(ScrollView.prototype.scrollTo).mockClear();
});

test('the form shrinks by the height of the keyboard', async () => {
  const view = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).findByType('View');
  fireEvent(view, 'layout', {
    persist: jest.fn(),
    nativeEvent: { layout: { y: 0, height: SCREEN_HEIGHT } },
  });
  await showKeyboard({ inputTop: 0 });

  expect(view).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

if (Platform.OS === 'ios') {
  test('the focused input scrolls above the keyboard', async () => {
    await showKeyboard({ inputTop: 600 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 600 - spacing.xl });
  });

  test('focusing the first field keeps the form draft notice in view', async () => {
    await showKeyboard({ inputTop: 66 });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0 });
  });

  test('the last field can scroll far enough to grow to its maximum height', () => {
    const { minHeight, maxHeight } = screen.getByLabelText('Brief').props.style.at(-1);
    const { contentInset } = screen.UNSAFE_getAllByType(ScrollView).at(-1).props;

    expect(contentInset.bottom).toBeGreaterThanOrEqual(maxHeight - minHeight);
  });
}

if (Platform.OS === 'android') {
  test('scrolling to the focused input is left to the native scroll view', async () => {
    await showKeyboard({ inputTop: 600 });

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
}
