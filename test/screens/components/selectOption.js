import { fireEvent, screen } from '@testing-library/react-native';

/**
 * Opens a SelectField, turns its wheel to an option and closes it.
 * @param {string} fieldLabel
 * @param {string} optionLabel
 */
export const selectOption = (fieldLabel, optionLabel) => {
  fireEvent.press(screen.getByRole('combobox', { name: fieldLabel }));
  const picker = screen.getByTestId('ios_picker');
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  if (index === -1) throw new Error(`Field "${fieldLabel}" has no option "${optionLabel}"`);

  fireEvent(picker, 'valueChange', picker.props.items[index].value, index);
  fireEvent.press(screen.getByTestId('done_button'));
};
