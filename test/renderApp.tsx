import {
  act,
  render,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../App';
import type { TestDevice } from './TestDevice';

// Longer than a modal's closing and opening animations, and shorter than the autosave delay.
const SETTLE_TIME_MS = 250;

export function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } });
}

// The preset's window is wide enough for the tablet layout.
setWindowSize(390, 844);

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real navigator and store over the fake services of `device`. Needs fake timers. */
export async function renderApp(device: TestDevice, serviceOverrides = {}) {
  const launch = device.createLaunch(serviceOverrides);
  await render(<App services={launch.services} />);
  await advanceTime();
  return launch;
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

/** Returns the tree row of a file or directory. Recent files and unsaved edits come before it. */
export function queryRow(name: string) {
  return (
    screen
      .queryAllByRole('button')
      .findLast(row => within(row).queryAllByText(name).length > 0) ?? null
  );
}

export async function pressRow(name: string) {
  await userEvent.press(queryRow(name));
  await advanceTime();
}

export async function selectMenuItem(rowName: string, itemName: string) {
  await userEvent.longPress(queryRow(rowName));
  await advanceTime();
  await pressControl(itemName);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
}
