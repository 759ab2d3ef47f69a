import { BottomSheetDraggableView } from '@gorhom/bottom-sheet';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, ScrollView, TextInput } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import FooterBar from '../../src/components/layout/FooterBar';
import { setFontScale } from '../support/fontScale';
import {
  fillField,
  flushUpdates,
  pressAndroidBack,
  pressButton,
  selectDate,
} from '../support/interactions';
import { isTermsSheetOpen, openAcceptSheet } from '../support/termsSheet';

const SHEET_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;
const BOTTOM_INSET = 34;
/** Android reports the keyboard height without the navigation bar beneath it. */
const NAVIGATION_BAR_HEIGHT = Platform.OS === 'android' ? 48 : 0;
const KEYBOARD_EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
const KEYBOARD_EVENT = {
  duration: 0,
  easing: 'keyboard',
  endCoordinates: {
    height: KEYBOARD_HEIGHT,
    screenY: Dimensions.get('screen').height - KEYBOARD_HEIGHT - NAVIGATION_BAR_HEIGHT,
  },
};
const ANIMATION_DURATION_MS = 2000;

function emitSheetLayout() {
  fireEvent(screen.UNSAFE_getByType(BottomSheetDraggableView.type), 'layout', {
    nativeEvent: { layout: { height: SHEET_HEIGHT } },
  });
}

async function emitKeyboardEvent(type: 'Show' | 'Hide') {
  await act(async () => DeviceEventEmitter.emit(KEYBOARD_EVENT_PREFIX + type, KEYBOARD_EVENT));
  await flushUpdates();
  // Under Jest, Reanimated propagates a value set by a reaction only on the next update.
  emitSheetLayout();
  await flushUpdates(ANIMATION_DURATION_MS);
}

async function openSheetWithKeyboard() {
  await openAcceptSheet();
  emitSheetLayout();
  fireEvent(screen.getByLabelText('Payment method note'), 'focus', { nativeEvent: { target: 1 } });
  await emitKeyboardEvent('Show');
}

/** Returns the height of the view that holds the title, the fields and Confirm. */
function getContentHeight() {
  const view = screen.UNSAFE_getByType(BottomSheetDraggableView.type).findByType('View');
  const { height, paddingBottom } = getAnimatedStyle(view);
  return Math.round(height - paddingBottom);
}

describe('the keyboard', () => {
  test('shrinks the content, so that Confirm stays above it', async () => {
    await openSheetWithKeyboard();
    expect(getContentHeight()).toBe(SHEET_HEIGHT - KEYBOARD_HEIGHT - NAVIGATION_BAR_HEIGHT);
  });

  test.each([
    [1, 576],
    [2, 552],
  ])(
    'at font scale %d, scrolls the focused input and its label into view',
    async (fontScale, expectedOffset) => {
      setFontScale(fontScale);
      await openAcceptSheet();
      const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600) };
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedInput);
      await act(async () => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));

      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: expectedOffset });
    },
  );

  test('restores the content height when it hides', async () => {
    await openSheetWithKeyboard();
    await emitKeyboardEvent('Hide');
    expect(getContentHeight()).toBe(SHEET_HEIGHT);
  });
});

describe('the footer', () => {
  function getFooterView() {
    return screen.UNSAFE_getAllByType(FooterBar).at(-1).findByType('View');
  }

  beforeAll(() => {
    initialWindowMetrics.insets.bottom = BOTTOM_INSET;
  });

  afterAll(() => {
    initialWindowMetrics.insets.bottom = 0;
  });

  test('drops the bottom inset while the keyboard covers it', async () => {
    await openSheetWithKeyboard();
    expect(getFooterView()).toHaveStyle({ paddingBottom: 0 });
  });

  test('restores the bottom inset when the keyboard hides', async () => {
    await openSheetWithKeyboard();
    await emitKeyboardEvent('Hide');
    expect(getFooterView()).toHaveStyle({ paddingBottom: BOTTOM_INSET });
  });
});

test('the screen beneath is hidden from screen readers until the sheet closes', async () => {
  await openAcceptSheet();
  expect(screen.queryByRole('button', { name: 'Add pitch' })).toBeNull();
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Add pitch' })).toBeOnTheScreen();
});

test('the date picker sets the deadline', async () => {
  await openAcceptSheet();
  await selectDate('Deadline', '2027-03-15');
  expect(screen.getByRole('button', { name: 'Deadline' })).toHaveAccessibilityValue({
    text: 'Mar 15, 2027',
  });
});

if (Platform.OS === 'ios') {
  test('Done accepts the date that the picker opened on', async () => {
    await openAcceptSheet();
    await pressButton('Deadline');
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Deadline' })).toHaveAccessibilityValue({
      text: 'Jan 8, 2027',
    });
  });

  test('closing the date picker leaves the deadline blank and the sheet open', async () => {
    await openAcceptSheet();
    await pressButton('Deadline');
    await pressButton('Close');
    expect(screen.getByText('Choose a deadline.')).toBeOnTheScreen();
  });

  test('the VoiceOver escape gesture closes the sheet', async () => {
    await openAcceptSheet();
    fireEvent(screen.getByLabelText('Agree terms'), 'accessibilityEscape');
    expect(isTermsSheetOpen()).toBe(false);
  });
}

if (Platform.OS === 'android') {
  test('a re-render does not reopen the date picker', async () => {
    await openAcceptSheet();
    jest.mocked(DateTimePickerAndroid.open).mockClear();
    await pressButton('Deadline');
    await fillField('Agreed amount', '425');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('the back button closes only the sheet, and its input is restored', async () => {
    await openAcceptSheet();
    await fillField('Agreed amount', '425');
    await pressAndroidBack();
    await pressButton('Accept Fern Studio');
    expect(screen.getByLabelText('Agreed amount')).toHaveDisplayValue('425');
  });

  test('the back button leaves the screen once the sheet is closed', async () => {
    await openAcceptSheet();
    await pressAndroidBack();
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'New gig' })).toBeOnTheScreen();
  });
}
