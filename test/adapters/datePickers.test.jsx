import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import AndroidDatePicker from '../../src/adapters/AndroidDatePicker';
import IosDatePicker from '../../src/adapters/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const NOVEMBER = 10;

const createProps = () => ({
  day: '2027-11-16',
  language: 'el',
  labels: { title: 'Έναρξη σεζόν', confirm: 'Επιβεβαίωση', cancel: 'Άκυρο' },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  it('opens on the day in the time zone of the phone', () => {
    render(<AndroidDatePicker {...createProps()} />);

    expect(getDialogOptions().value).toEqual(new Date(2027, NOVEMBER, 16, 12));
  });

  it.each([0, 23])('confirms the local day of a value at hour %i', (hour) => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    getDialogOptions().onValueChange({}, new Date(2027, NOVEMBER, 1, hour));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-11-01');
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', (callbackName) => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);

    getDialogOptions()[callbackName]();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reset the dialog when its parent renders with new callbacks', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.rerender(<AndroidDatePicker {...createProps()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog on unmount', () => {
    render(<AndroidDatePicker {...createProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  const getCalendarProps = () => DateTimePicker.mock.lastCall[0];

  const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

  it('shows the calendar in the language of the app', () => {
    render(<IosDatePicker {...createProps()} />);

    expect(getCalendarProps().locale).toBe('el-GR');
  });

  it('confirms the day that was selected last', async () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    act(() => getCalendarProps().onValueChange({}, new Date(2027, NOVEMBER, 2)));
    act(() => getCalendarProps().onValueChange({}, new Date(2027, NOVEMBER, 1)));
    await pressButton('Επιβεβαίωση');

    expect(props.onConfirm.mock.calls).toEqual([['2027-11-01']]);
  });

  it('cancels without confirming the selected day', async () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);

    act(() => getCalendarProps().onValueChange({}, new Date(2027, NOVEMBER, 1)));
    await pressButton('Άκυρο');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
