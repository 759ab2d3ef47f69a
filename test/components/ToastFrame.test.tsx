import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import ToastFrame from '../../src/components/feedback/ToastFrame';
import { setFontScale } from '../support/fontScale';

function renderFrameStyle(inset: number) {
  render(
    <SafeAreaInsetsContext value={{ top: inset, bottom: inset, left: 0, right: 0 }}>
      <ToastFrame>{null}</ToastFrame>
    </SafeAreaInsetsContext>,
  );
  return StyleSheet.flatten(screen.root.props.style);
}

test.each(['paddingTop', 'paddingBottom'])('adds the inset to %s, only on Android', (property) => {
  const addedPadding = renderFrameStyle(48)[property] - renderFrameStyle(0)[property];

  expect(addedPadding).toBe(Platform.select({ android: 48, ios: 0 }));
});

test('passes touches on its padding to the screen beneath', () => {
  expect(renderFrameStyle(0).pointerEvents).toBe('box-none');
});

test.each([
  [1, 88],
  [2, 176],
])('at font scale %d, sits %d points above the bottom', (fontScale, expectedPadding) => {
  setFontScale(fontScale);

  expect(renderFrameStyle(0).paddingBottom).toBe(expectedPadding);
});
