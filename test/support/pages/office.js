import { act } from '@testing-library/react-native';

import { selectOption } from '../../screens/components/selectOption';
import { advanceTimers, fillField, pressControl, renderSignedInApp } from '../renderApp';

/**
 * Opens Menu, then presses each row in turn.
 * @param {...(string | RegExp)} rowNames
 * @returns {Promise<void>}
 */
export const openFromMenu = async (...rowNames) => {
  await pressControl('Menu', 'tab');
  for (const rowName of rowNames) await pressControl(rowName);
};

/**
 * Signs the admin in and opens a screen under Admin settings.
 * @param {{admin: object}} scenario
 * @param {...(string | RegExp)} rowNames
 * @returns {Promise<void>}
 */
export const renderAdminScreen = async (scenario, ...rowNames) => {
  await renderSignedInApp(scenario, scenario.admin);
  await openFromMenu(/^Admin settings/, ...rowNames);
};

/** @returns {Promise<void>} */
export const signOut = () => openFromMenu('Sign out', 'Yes, sign out');

/**
 * @param {Record<string, string>} textsByLabel
 * @returns {Promise<void>}
 */
export const fillFields = async (textsByLabel) => {
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
};

/**
 * Fills the required fields of the open producer form.
 * @param {{name?: string, vat?: string, vatStatus?: string}} [inputs]
 * @returns {Promise<void>}
 */
export const fillProducerForm = async ({
  name = 'Sofia Vlachou',
  vat = '123456783',
  vatStatus = 'Special',
} = {}) => {
  selectOption('VAT status', vatStatus);
  await fillFields({ Name: name, 'VAT number': vat });
};

/**
 * @param {{controls: object}} scenario
 * @param {boolean} isOnline
 * @returns {Promise<void>}
 */
export const setOnline = async ({ controls }, isOnline) => {
  act(() => controls.setOnline(isOnline));
  await advanceTimers();
};
