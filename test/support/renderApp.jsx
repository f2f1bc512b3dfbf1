import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput, View } from 'react-native';

import App from '../../src/App';

const SETTLE_TIME_MS = 600;

const PdfView = () => <View accessible aria-label="PDF view" />;
const DatePicker = ({ onConfirm }) => (
  <TextInput aria-label="Date picker" onChangeText={onConfirm} />
);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

/**
 * Runs pending promises, and the timers and animations of the given duration.
 * @param {number} [durationMs]
 * @returns {Promise<void>}
 */
export const advanceTimers = async (durationMs = SETTLE_TIME_MS) => {
  // Effects run when act ends, and may start more work.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/**
 * Renders the whole app, on fake timers.
 * @param {object} adapters From `createTestAdapters`.
 * @returns {Promise<void>}
 */
export const renderApp = async (adapters) => {
  render(<App adapters={{ ...adapters, PdfView, DatePicker }} />);
  await advanceTimers();
};

/**
 * Terminates the app and starts it over the same stored data.
 * @param {{controls: object}} scenario
 * @returns {Promise<void>}
 */
export const restartApp = async ({ controls }) => {
  const adapters = controls.restart();
  screen.unmount();
  await renderApp(adapters);
};

/**
 * @param {string | RegExp} name
 * @param {string} [role]
 * @returns {Promise<void>}
 */
export const pressControl = async (name, role = 'button') => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers();
};

/**
 * @param {string | RegExp} label
 * @param {string} text
 * @returns {Promise<void>}
 */
export const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers(0);
};

/**
 * @param {string} label
 * @param {string} day `YYYY-MM-DD`.
 * @returns {Promise<void>}
 */
export const pickDay = async (label, day) => {
  await pressControl(label);
  await fillField('Date picker', day);
};

/**
 * @param {{email: string, password: string}} user
 * @returns {Promise<void>}
 */
export const signIn = async ({ email, password }) => {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
};

/**
 * @param {{adapters: object, operator: object}} scenario
 * @param {{email: string, password: string}} [user]
 * @returns {Promise<void>}
 */
export const renderSignedInApp = async (scenario, user = scenario.operator) => {
  await renderApp(scenario.adapters);
  await signIn(user);
};
