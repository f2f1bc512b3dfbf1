import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateField, SearchField, SelectField, SwitchRow, TextField } from '../../../src/components';
import { LanguageProvider } from '../../../src/translations';
import { selectOption } from './selectOption';

const OPTIONS = [
  { value: null, label: 'All' },
  { value: 'olives', label: 'Olives' },
  { value: 'kiwis', label: 'Kiwis' },
];

describe('TextField', () => {
  it('shows its error as an alert', () => {
    render(<TextField label="VAT number" error="VAT must be 9 digits" />);

    expect(screen.getByRole('alert', { name: 'VAT must be 9 digits' })).toBeOnTheScreen();
  });

  it('hides a password until "Show password" is pressed', () => {
    render(<TextField label="Password" password />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('SelectField', () => {
  const onChange = jest.fn();
  const createField = (value) => (
    <SelectField label="Product" value={value} options={OPTIONS} onChange={onChange} />
  );

  afterEach(() => {
    onChange.mockClear();
  });

  it.each([
    ['Kiwis', 'kiwis'],
    ['All', null],
  ])('reports the option %s once, as %p', (optionLabel, expectedValue) => {
    render(createField('olives'));

    selectOption('Product', optionLabel);

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it('keeps the rows of its open wheel after the first choice', () => {
    render(createField(undefined));
    fireEvent.press(screen.getByRole('combobox', { name: 'Product' }));

    screen.rerender(createField('olives'));

    const labels = screen.getByTestId('ios_picker').props.items.map(({ label }) => label);
    expect(labels).toEqual(['Choose…', 'All', 'Olives', 'Kiwis']);
  });

  it.each(['kiwis', 'unknown'])('reports nothing when its value is set to %s', (value) => {
    render(createField('olives'));

    screen.rerender(createField(value));

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DateField', () => {
  it('shows the day in the language of the provider', () => {
    render(
      <LanguageProvider language="el">
        <DateField label="Από" value="2027-10-01" />
      </LanguageProvider>,
    );

    expect(screen.getByRole('button', { name: 'Από' })).toHaveAccessibilityValue({
      text: '1 Οκτ 2027',
    });
  });
});

describe('SearchField', () => {
  it('empties the text when "Clear search" is pressed', () => {
    const onChangeText = jest.fn();
    render(<SearchField label="Receipt number" value="143" onChangeText={onChangeText} />);

    fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(onChangeText).toHaveBeenCalledWith('');
  });
});

describe('SwitchRow', () => {
  it('toggles when the row is pressed', () => {
    const onChange = jest.fn();
    render(<SwitchRow label="Active" value onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { name: 'Active', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });
});
