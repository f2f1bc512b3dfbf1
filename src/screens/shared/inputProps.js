export const EMAIL_INPUT_PROPS = { keyboardType: 'email-address', autoCapitalize: 'none' };

/**
 * Returns the props of a FormTextField for a name or a code, which autocorrection would damage.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {string} name
 * @param {string} [nextName] The field that the return key moves to. Otherwise it hides the keyboard.
 * @returns {object}
 */
export const getFieldProps = (form, name, nextName) => ({
  control: form.control,
  name,
  autoCorrect: false,
  returnKeyType: nextName ? 'next' : 'done',
  ...(nextName && { submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }),
});
