/**
 * What a user does in the app, on top of the phone's stand-ins.
 * @param {import('../support/harness/phone.mjs').Phone} phone
 * @returns {object} The phone's functions and the app's.
 */
export const createAppPage = (phone) => {
  const { page } = phone;
  const getControl = (role, name) => page.getByRole(role, { name, exact: true });
  const fillField = (name, text) => getControl('textbox', name).fill(text);
  const selectOption = (name, label) => getControl('combobox', name).selectOption({ label });

  const pressButtons = async (...names) => {
    for (const name of names) await getControl('button', name).click();
  };

  const openTab = (name) => getControl('tab', new RegExp(`^${name}`)).click();

  // Screens below the top one stay in the document, hidden from assistive technology.
  const waitForText = (text, timeout) =>
    page
      .getByText(text, { exact: true })
      .and(page.locator(':not([aria-hidden=true] *)'))
      .first()
      .waitFor({ timeout });

  return {
    ...phone,
    fillField,
    selectOption,
    pressButtons,
    openTab,
    waitForText,
    chooseRadio: (name) => getControl('radio', name).click(),

    signIn: async ({ email, password }) => {
      await fillField('Email', email);
      await fillField('Password', password);
      await pressButtons('Sign in');
    },

    startReceiptForNewProducer: async ({ name, vat, email }) => {
      await pressButtons('New receipt', 'Add producer');
      await fillField('Name', name);
      await fillField('VAT number', vat);
      await selectOption('VAT status', 'Special');
      await fillField('Email', email);
      await pressButtons('Save');
      await selectOption('Product', 'Olives');
      await pressButtons('Next', 'Start weighing');
    },

    photographScale: async (displayText) => {
      await pressButtons(/^(Photo of scale|Add bin)$/);
      await phone.takePhoto({ displayText });
    },

    typeIntoEntry: (fieldName, digits) => pressButtons(fieldName, ...digits),
  };
};
