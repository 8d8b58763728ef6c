import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {App} from '../../App';
import {navigationRef} from '../../src/navigation/navigationRef';
import type {RootStackParamList} from '../../src/navigation/types';
import {TestPlatform, createTestPlatform} from '../platform/test';
import type {TestStorage} from './testBooks';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Starts the whole app on `storage`. */
export function startApp(
  storage: TestStorage,
  overrides: Partial<TestPlatform> = {},
): TestPlatform {
  const platform = {...createTestPlatform(storage), ...overrides};
  render(<App platform={platform} initialMetrics={PHONE_METRICS} />);
  return platform;
}

/** Starts the app, and resolves once its first screen is shown. */
export async function renderApp(
  storage: TestStorage,
  overrides: Partial<TestPlatform> = {},
): Promise<TestPlatform> {
  const platform = startApp(storage, overrides);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return platform;
}

/** Opens a screen directly, for a test that is not about the way there. */
export async function openRoute<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch({type: 'NAVIGATE', payload: {name, params}}));
}

/** Waits for an enabled button and presses it. Of several, it takes the topmost: a dialog's or a sheet's. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', {name, disabled: false, busy: false});
  await act(async () => buttons.slice(-1).forEach(button => fireEvent.press(button)));
}

export async function pressTab(name: string | RegExp): Promise<void> {
  const tab = await screen.findByRole('tab', {name});
  await act(async () => fireEvent.press(tab));
}

/** Waits for the text input with `label`, and replaces its text. */
export async function enterText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Opens the sheet of the form row `label`, chooses `option`, and waits until the row shows it. */
export async function chooseOption(label: string, option: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await screen.findByRole('button', {name: 'Close'});
  await pressButton(option);
  await waitFor(() => expect(screen.queryByRole('button', {name: 'Close'})).toBeNull());
  await screen.findByRole('button', {name: `${label}, ${option}`});
}
