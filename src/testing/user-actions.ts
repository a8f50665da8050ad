import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { escapeRegExp } from 'es-toolkit';
import { DeviceEventEmitter, Modal } from 'react-native';

/** Matches a label that is `label`, or that starts with `label` and a comma. */
function toLabelPattern(label) {
  return typeof label === 'string' ? new RegExp(`^${escapeRegExp(label)}(,|$)`) : label;
}

/** Waits for the topmost control with `label` to be enabled. */
function findControl(label) {
  return waitFor(() => {
    const control = screen.getAllByLabelText(toLabelPattern(label)).at(-1);
    expect(control).toBeEnabled();
    return control;
  });
}

export async function pressControl(label, eventName = 'press') {
  const control = await findControl(label);
  await act(async () => void fireEvent(control, eventName));
}

export async function pressControls(labels) {
  for (const label of labels) {
    await pressControl(label);
  }
}

export function pressDemoMenuItem(label) {
  return pressControls(['Demo: switch role or exit', label]);
}

export async function fillField(label, text) {
  const control = await findControl(label);
  await act(async () => void fireEvent.changeText(control, text));
}

/** Like Android, gives hardware Back to the topmost sheet, or else to the screen. */
export async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(
    async () =>
      void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')),
  );
}

/** Advances the clocks and timers of both the device and the server. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
