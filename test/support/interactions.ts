import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

/** Advances the fake timers, running pending promises and the React updates that they cause. */
export function flushUpdates(elapsedMs = 20) {
  return act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Returns the button of a gig card, an agreement card or a pitch row that contains `title`. */
export function getCard(title: string) {
  return screen.getByRole('button', { name: title });
}

/** React Navigation gives a tab the button role on iOS. */
export function openTab(name: 'Gigs' | 'Agreements' | 'Profile') {
  return Platform.OS === 'ios'
    ? pressButton(new RegExp(`^${name}, tab`))
    : pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
    await pressButton('Done');
  } else {
    const picker = screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.prompt === label);
    await act(async () => picker.props.onValueChange(value));
  }
}

export async function selectDate(label: string, date: string) {
  const pickedDate = new Date(`${date}T12:00:00`);
  await pressButton(label);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate);
    await pressButton('Done');
  } else {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, pickedDate));
  }
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** Calls the AppState listeners that are still subscribed. */
export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribedCalls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

/** Returns the accessible name of the last text input whose `focus` method was called. */
export function getFocusedFieldLabel() {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props['aria-label'];
}
