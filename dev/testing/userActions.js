import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './launchStore';

/** Runs a change to a fake or the store, and renders everything that follows from it. */
export function runAndRender(action) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runAndRender(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label);
  return runAndRender(() => fireEvent.changeText(input, text));
}

export function pressReturn(label) {
  const input = screen.getByLabelText(label);
  return runAndRender(() => fireEvent(input, 'submitEditing'));
}

/** Jumps the clock without running the timers in between. */
export function setClockTime({ clock }, instant) {
  return runAndRender(() => clock.setCurrentTime(instant));
}

/** Lets durationMs pass, running every timer and clock tick. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens the minutes sheet of the chip named chipName, types text and confirms. */
export async function enterMinutes(chipName, text) {
  await pressButton(chipName);
  await typeText('Minutes', text);
  await pressButton('Set');
}

export async function enterArrivalTime(text) {
  await pressButton(/^Arrival time/);
  await typeText('Time', text);
  await pressButton('Set');
}

/** Throws unless control lists actionName in its accessibilityActions. */
export function performAccessibilityAction(control, actionName) {
  if (
    !control.props.accessibilityActions.some(({ name }) => name === actionName)
  ) {
    throw new Error(`accessibilityActions has no name="${actionName}"`);
  }
  return runAndRender(() =>
    fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Moves the app to the background and back to the foreground. */
export function reopenApp({ device }) {
  return runAndRender(() => device.reopenApp());
}
