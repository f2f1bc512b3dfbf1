export const EMAIL_INPUT_PROPS = {
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
};

/**
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {string} name
 * @param {string} nextName The field that the return key moves to.
 * @returns {object} Props for a FormTextField.
 */
export const getFieldProps = (form, name, nextName) => ({
  control: form.control,
  name,
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => form.setFocus(nextName),
});
